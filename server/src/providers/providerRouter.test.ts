import { HOUR_MS, MINUTE_MS, toIsoTime } from '@core/time/time';
import { createCoopsHandler, NO_PREDICTIONS_REPLY } from '@dev/fakes/coopsReplies';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { replyWithOutage } from '@dev/fakes/fakeProviderServer';
import { startLoopbackProviders } from '@dev/fakes/loopbackProviders';
import {
  buildAlertFeature,
  createNwsHandler,
  DOCK_POSITION,
  OUT_OF_BOUNDS_REPLY,
} from '@dev/fakes/nwsReplies';
import { switchInstance } from '@dev/testing/apiUser';
import { buildErrorResponse, countStatuses, runConcurrently } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';

import { createLogger } from '../logging';

const NOW = Date.parse('2027-01-09T15:00Z');

let server, instance, providers, clock, http, logLines;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

beforeEach(async () => {
  await server.database.runQuery('delete from provider_cache');
  clock = createFakeClock(NOW);
  providers = await startLoopbackProviders(clock);
  logLines = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  instance = await server.startInstance({ ...providers.clients, clock, logger });
  http = switchInstance(await server.createUser(), instance).http;
});

afterEach(async () => {
  await instance.close();
  providers.close();
});

describe.each(['/tides/nearest', '/alerts'])('GET %s', (path) => {
  test.each(['', '?lat=91&lon=0', '?lat=a&lon=0'])('the query "%s" is refused', async (query) => {
    expect(await http.get(path + query)).toMatchObject(buildErrorResponse(400, 'invalid_input'));
  });

  test('a provider failure is logged without the position', async () => {
    await http.get(path, { params: DOCK_POSITION });
    expect(logLines.join()).toContain('returned status 503');
    expect(logLines.join()).not.toMatch(/47\.\d|122\.\d/);
  });
});

describe('tides', () => {
  const HARBOUR = { id: '1000001', name: 'Harbour', lat: 47.6, lng: -122.34, type: 'R' };
  const CREEK = { id: '1000002', name: 'Creek', lat: 47.7, lng: -122.34, type: 'S' };
  const handleRequest = createCoopsHandler([CREEK, HARBOUR]);
  const getTides = (params = DOCK_POSITION) => http.get('/tides/nearest', { params });

  beforeEach(() => providers.coops.setHandler(handleRequest));

  test("the nearest reference station has the provider's curve for three days", async () => {
    const { data } = await getTides();
    expect(data.station).toEqual({
      id: HARBOUR.id,
      name: 'Harbour',
      lat: 47.6,
      lon: -122.34,
      distanceNm: expect.closeTo(0.145),
    });
    expect(data).toMatchObject({
      isInterpolated: false,
      fetchedAt: toIsoTime(NOW),
      isStale: false,
    });
    expect(data.predictions.at(-1)).toEqual({ t: toIsoTime(NOW + 72 * HOUR_MS), vFt: 2 });
    expect(data.extremes).toContainEqual({ t: '2027-01-09T18:00:00.000Z', vFt: -1, type: 'low' });
  });

  test('a station with only highs and lows has a complete interpolated 24-hour curve', async () => {
    const { data } = await getTides({ lat: 47.71, lon: -122.34 });
    const expectedCurve = Array.from({ length: 97 }, (_, index) => ({
      t: toIsoTime(NOW + index * 15 * MINUTE_MS),
      vFt: expect.closeTo(2 - 3 * Math.sin((Math.PI * index) / 24)),
    }));
    expect(data).toMatchObject({ station: { name: 'Creek' }, isInterpolated: true });
    expect(data.predictions).toEqual(expect.arrayContaining(expectedCurve));
  });

  test('a reference station whose curve fails is interpolated', async () => {
    providers.coops.setHandler((request) =>
      request.query.interval === '6' ? NO_PREDICTIONS_REPLY : handleRequest(request),
    );
    expect((await getTides()).data).toMatchObject({
      station: { name: 'Harbour' },
      isInterpolated: true,
    });
  });

  describe('when the nearest station has no predictions', () => {
    beforeEach(() => {
      providers.coops.setHandler((request) =>
        request.query.station === HARBOUR.id ? NO_PREDICTIONS_REPLY : handleRequest(request),
      );
    });

    test("an outage gives the next nearest station's cached data", async () => {
      const { data } = await getTides();
      clock.advanceTime(6 * HOUR_MS);
      providers.coops.setHandler(replyWithOutage);
      expect((await getTides()).data).toEqual({ ...data, isStale: true });
    });

    test('the next nearest replaces it', async () => {
      expect((await getTides()).data.station.name).toBe('Creek');
    });
  });

  test('the station is null when none is within 50 nm', async () => {
    expect(await getTides({ lat: 41.88, lon: -87.6 })).toMatchObject({
      status: 200,
      data: { station: null, predictions: [] },
    });
  });

  test('concurrent requests, and later ones within 6 h, share the upstream calls', async () => {
    const responses = await runConcurrently(10, () => getTides());
    clock.advanceTime(6 * HOUR_MS - 1);
    expect(countStatuses([...responses, await getTides()])).toEqual({ 200: 11 });
    expect(providers.coops.requests.map(({ query }) => query.interval)).toEqual([
      undefined,
      'hilo',
      '6',
    ]);
  });

  test('an error with status 200 gives the previous data, marked stale', async () => {
    const { data } = await getTides();
    clock.advanceTime(6 * HOUR_MS);
    providers.coops.setHandler(() => NO_PREDICTIONS_REPLY);
    expect((await getTides()).data).toEqual({ ...data, isStale: true });
  });

  test('an error with status 200 and an empty cache give 503 after three stations', async () => {
    const stations = ['1', '2', '3', '4'].map((id) => ({ ...HARBOUR, id }));
    providers.coops.setHandler(({ query }) =>
      query.station ? NO_PREDICTIONS_REPLY : { body: { stations } },
    );
    expect(await getTides()).toMatchObject(buildErrorResponse(503, 'tides_unavailable'));
    expect(providers.coops.requests.filter(({ query }) => query.station)).toHaveLength(3);
  });
});

describe('alerts', () => {
  const ADVISORY = buildAlertFeature(NOW);
  const WARNING = buildAlertFeature(NOW, {
    id: 'warning',
    event: 'Tornado Warning',
    severity: 'Extreme',
  });
  const getAlerts = (params = DOCK_POSITION) => http.get('/alerts', { params });

  function failSomeRequests(isFailing, features) {
    const handleRequest = createNwsHandler(features);
    providers.nws.setHandler((request) =>
      isFailing(request) ? replyWithOutage() : handleRequest(request),
    );
  }

  test('a dock has its land alerts and the alerts of the adjacent marine zone', async () => {
    providers.nws.setHandler(createNwsHandler({ land: [WARNING], marine: [ADVISORY] }));
    expect((await getAlerts()).data.items).toMatchObject([{ id: 'warning' }, { id: 'advisory' }]);
  });

  test('an alert of both the point and its zone is listed once', async () => {
    providers.nws.setHandler(createNwsHandler({ marine: [ADVISORY] }));
    expect((await getAlerts({ lat: 47.6, lon: -122.4 })).data.items).toHaveLength(1);
  });

  test('no alerts is an empty, current list', async () => {
    providers.nws.setHandler(createNwsHandler());
    expect((await getAlerts()).data).toEqual({
      items: [],
      isInCoverageArea: true,
      isOffshore: false,
      fetchedAt: toIsoTime(NOW),
      isStale: false,
    });
  });

  test('a point that is out of bounds is outside coverage', async () => {
    providers.nws.setHandler(() => OUT_OF_BOUNDS_REPLY);
    expect((await getAlerts()).data).toMatchObject({ isInCoverageArea: false, isStale: false });
  });

  test('an offshore zone is reported', async () => {
    providers.nws.setHandler(createNwsHandler({ zoneType: 'offshore' }));
    expect((await getAlerts()).data.isOffshore).toBe(true);
  });

  test('concurrent requests, and later ones within 10 min, share the upstream calls', async () => {
    providers.nws.setHandler(createNwsHandler());
    await runConcurrently(10, () => getAlerts());
    clock.advanceTime(10 * MINUTE_MS - 1);
    await getAlerts();
    expect(providers.nws.requests.filter(({ path }) => path === '/alerts/active')).toHaveLength(2);
  });

  describe('10 min after a list with an advisory', () => {
    beforeEach(async () => {
      providers.nws.setHandler(createNwsHandler({ marine: [ADVISORY] }));
      await getAlerts();
      clock.advanceTime(10 * MINUTE_MS);
    });

    test('the list is replaced without another zone lookup', async () => {
      providers.nws.setHandler(createNwsHandler());
      expect((await getAlerts()).data.items).toEqual([]);
      expect(providers.nws.requests).toHaveLength(2);
    });

    test('an outage gives that list, marked stale', async () => {
      providers.nws.setHandler(replyWithOutage);
      expect((await getAlerts()).data).toMatchObject({
        items: [{ id: 'advisory' }],
        fetchedAt: toIsoTime(NOW),
        isStale: true,
      });
    });
  });

  test.each([
    ['the point request', ({ path, query }) => path === '/alerts/active' && query.point],
    ['one zone lookup', ({ query }) => query.point === '47.6,-122.35'],
    ['the zone request', ({ query }) => query.zone],
  ])('a failure of %s gives 503, not an empty list', async (_name, isFailing) => {
    failSomeRequests(isFailing);
    expect(await getAlerts()).toMatchObject(buildErrorResponse(503, 'alerts_unavailable'));
  });

  test('a known warning is served as stale when the zone request fails', async () => {
    failSomeRequests(({ query }) => query.zone, { land: [WARNING] });
    expect((await getAlerts()).data).toMatchObject({ items: [{ id: 'warning' }], isStale: true });
  });
});
