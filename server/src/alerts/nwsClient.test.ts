import { createFakeClock } from '@dev/fakes/fakeClock';
import { startFakeProviderServer } from '@dev/fakes/fakeProviderServer';
import {
  buildAlertFeature,
  createNwsHandler,
  DOCK_POSITION,
  OUT_OF_BOUNDS_REPLY,
} from '@dev/fakes/nwsReplies';

import { ProviderError } from '../providers/ProviderError';
import { createNwsClient } from './nwsClient';

const NOW = Date.parse('2027-01-09T12:00Z');

let nws, client;
beforeEach(async () => {
  nws = await startFakeProviderServer();
  nws.setHandler(createNwsHandler());
  client = createNwsClient({
    baseUrl: nws.url,
    contact: 'Dueback ⚓ <ops@example.com>',
    clock: createFakeClock(),
  });
});
afterEach(() => nws.close());

function fetchFeature(overrides) {
  nws.setHandler(createNwsHandler({ marine: [buildAlertFeature(NOW, overrides)] }));
  return client.fetchZoneAlerts(['PZZ135']);
}

test('a request names the application and its contact', async () => {
  await client.fetchPointAlerts(DOCK_POSITION);
  expect(nws.requests[0].headers).toMatchObject({
    'user-agent': 'Dueback (ops@example.com)',
    accept: 'application/geo+json',
  });
});

test('a point is sent with at most four decimals', async () => {
  await client.fetchPointAlerts({ lat: 47.6021678, lon: -122.3 });
  expect(nws.requests[0].query).toEqual({ status: 'actual', point: '47.6022,-122.3' });
});

test('several zones are sent in one request', async () => {
  await client.fetchZoneAlerts(['PZZ134', 'PZZ135']);
  expect(nws.requests).toMatchObject([
    { path: '/alerts/active', query: { zone: 'PZZ134,PZZ135' } },
  ]);
});

test('the period of an alert is that of its hazard, in UTC', async () => {
  const [{ alert }] = await fetchFeature({
    expires: '2027-01-09T10:00:00-08:00',
    onset: '2027-01-09T13:00:00-08:00',
    ends: '2027-01-10T04:00:00-08:00',
  });
  expect(alert).toMatchObject({
    startsAt: '2027-01-09T21:00:00.000Z',
    endsAt: '2027-01-10T12:00:00.000Z',
  });
});

test('an alert without onset and ends has the period of its message', async () => {
  const [{ alert }] = await fetchFeature({ effective: '2027-01-09T11:30:00Z', ends: null });
  expect(alert).toMatchObject({
    startsAt: '2027-01-09T11:30:00.000Z',
    endsAt: '2027-01-09T13:00:00.000Z',
  });
});

test('an update is a current alert that names its predecessors', async () => {
  const messages = await fetchFeature({
    messageType: 'Update',
    references: [{ identifier: 'first' }],
  });
  expect(messages).toMatchObject([{ replacedIds: ['first'] }]);
});

test('a description loses its leading product code', async () => {
  const [{ alert }] = await fetchFeature({
    description: 'SMWSEW\n\nWaterspouts.',
    parameters: { AWIPSidentifier: ['SMWSEW'] },
  });
  expect(alert.description).toBe('Waterspouts.');
});

test('an alert with an unknown severity and no text is kept', async () => {
  const [{ alert }] = await fetchFeature({
    severity: 'Other',
    description: null,
    instruction: null,
  });
  expect(alert).toMatchObject({ severity: 'Unknown', description: '', instruction: null });
});

test.each([{ status: 'Test' }, { messageType: 'Cancel' }, { urgency: 'Past' }])(
  'an alert with %j is omitted',
  async (overrides) => {
    expect(await fetchFeature(overrides)).toEqual([]);
  },
);

test.each([OUT_OF_BOUNDS_REPLY, { status: 404, body: { type: 'problems/InvalidPoint' } }])(
  'a point that is refused as uncovered with status $status has no zones',
  async (reply) => {
    nws.setHandler(() => reply);
    expect(await client.fetchMarineZones(DOCK_POSITION)).toEqual([]);
  },
);

test.each([
  ['another 400 problem', { status: 400, body: { detail: 'Unknown parameter' } }],
  ['an HTML page', { body: '<html></html>' }],
  ['a body without features', { body: {} }],
  [
    'an alert with an invalid time',
    { body: { features: [buildAlertFeature(NOW, { ends: 'soon' })] } },
  ],
])('%s is a failure, not an empty list', async (_name, reply) => {
  nws.setHandler(() => reply);
  await expect(client.fetchPointAlerts(DOCK_POSITION)).rejects.toThrow(ProviderError);
});
