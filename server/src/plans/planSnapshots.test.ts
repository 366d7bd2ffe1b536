import { buildPlan } from '@dev/builders/buildPlan';
import { buildRouteInput } from '@dev/builders/buildRouteInput';
import { requireSuccess } from '@dev/testing/apiUser';
import { createDraftPlan, followPlan } from '@dev/testing/planRequests';
import { buildErrorResponse } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';

let server, http, boat, member, route, draft, planPath;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

beforeEach(async () => {
  const skipper = await server.createUser();
  ({ http } = skipper);
  member = await requireSuccess(http.post('/crew', { name: 'Tom', email: 'tom@example.com' }));
  route = await requireSuccess(http.post('/routes', buildRouteInput()));
  const references = { crewIds: [member.id], routeId: route.id, isSolo: false };
  draft = await createDraftPlan(skipper, server.clock.getTime(), references);
  ({ boat } = draft);
  planPath = `/plans/${draft.id}`;
});

const filePlan = () => requireSuccess(http.post(`${planPath}/file`));
const readPlan = () => requireSuccess(http.get(planPath));

async function editSavedRecords() {
  await requireSuccess(http.put(`/boats/${boat.id}`, { ...boat, name: 'Edited' }));
  await requireSuccess(http.put(`/crew/${member.id}`, { ...member, name: 'Edited' }));
  const points = route.points.toReversed();
  await requireSuccess(http.put(`/routes/${route.id}`, { ...route, name: 'Edited', points }));
}

async function deleteSavedRecords() {
  for (const path of [`/boats/${boat.id}`, `/crew/${member.id}`, `/routes/${route.id}`]) {
    await requireSuccess(http.delete(path));
  }
}

describe('a draft', () => {
  test('shows the saved records as they are now', async () => {
    await editSavedRecords();

    const edited = { name: 'Edited' };
    expect(await readPlan()).toMatchObject({ boat: edited, crew: [edited], route: edited });
  });

  test('loses its references to deleted records', async () => {
    await deleteSavedRecords();

    expect(await readPlan()).toMatchObject({
      boatId: null,
      boat: null,
      crewIds: [],
      routeId: null,
    });
  });

  test('requires a new boat after its boat is deleted', async () => {
    await http.delete(`/boats/${boat.id}`);

    expect((await http.post(`${planPath}/file`)).data.error.message).toBe('Choose a boat');
  });

  test.each(['boatId', 'crewIds', 'routeId'])(
    "refuses another user's record in %s",
    async (field) => {
      const otherUser = await server.createUser();

      const response = await otherUser.http.post('/plans', { [field]: draft[field] });

      expect(response).toMatchObject(buildErrorResponse(400, 'unknown_record'));
    },
  );

  test('lists a crew member once when the id is repeated in another case', async () => {
    const { data } = await http.put(planPath, { crewIds: [member.id, member.id.toUpperCase()] });

    expect(data.crew).toEqual([member]);
  });
});

describe('a filed plan', () => {
  let plan;
  beforeEach(async () => (plan = await filePlan()));

  describe.each([
    ['edited', editSavedRecords],
    ['deleted', deleteSavedRecords],
  ])('whose saved records are %s', (_change, changeSavedRecords) => {
    beforeEach(changeSavedRecords);

    test('keeps its copies', async () => {
      expect(await readPlan()).toMatchObject({ boat, crew: [member], route });
    });

    test('keeps its copies through an edit of another field', async () => {
      const { data } = await http.put(planPath, { ...plan, notes: 'EPIRB aboard' });

      expect(data).toMatchObject({ boat, crew: [member], route, notes: 'EPIRB aboard' });
    });
  });

  test('copies records that an edit newly selects', async () => {
    boat = await requireSuccess(http.post('/boats', { ...buildPlan().boat, name: 'Tern' }));
    member = await requireSuccess(http.post('/crew', { name: 'Lena' }));
    route = await requireSuccess(
      http.post('/routes', buildRouteInput({ points: route.points.toReversed() })),
    );

    await http.put(planPath, { ...plan, boatId: boat.id, crewIds: [member.id], routeId: route.id });
    await deleteSavedRecords();

    expect(await readPlan()).toMatchObject({ boat, crew: [member], route });
  });

  test("omits the route's points from the list", async () => {
    const { points, ...routeSummary } = route;

    expect((await http.get('/plans')).data.items[0].route).toEqual(routeSummary);
  });

  test("shows a follower everything but the followers and the crew's e-mail and account", async () => {
    const followerView = await followPlan(await server.createUser(), plan);

    const { followers, ...ownerView } = await readPlan();
    const { email, userId, ...publicMember } = member;
    expect(followerView).toEqual({ ...ownerView, crew: [publicMember] });
  });
});
