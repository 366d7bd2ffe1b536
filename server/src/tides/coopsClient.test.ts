import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createCoopsHandler, NO_PREDICTIONS_REPLY } from '@dev/fakes/coopsReplies';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { startFakeProviderServer } from '@dev/fakes/fakeProviderServer';

import { NoPredictionsError, ProviderError } from '../providers/ProviderError';
import { createCoopsClient } from './coopsClient';

const STATION = { id: 'TEC0001', name: 'Test Creek', lat: 41.5, lng: -71.3, type: 'R' };
const RANGE = { start: Date.parse('2027-01-09T05:00Z'), end: Date.parse('2027-01-09T13:30Z') };

let coops, client;
beforeEach(async () => {
  coops = await startFakeProviderServer();
  coops.setHandler(createCoopsHandler([STATION]));
  client = createCoopsClient({ baseUrl: coops.url, clock: createFakeClock() });
});
afterEach(() => coops.close());

test('the station list is converted, without its invalid entries', async () => {
  coops.setHandler(
    createCoopsHandler([{ ...STATION, type: 'S' }, { ...STATION, lat: null }, null]),
  );
  expect(await client.fetchStations()).toEqual([
    { id: 'TEC0001', name: 'Test Creek', lat: 41.5, lon: -71.3, isSubordinate: true },
  ]);
  expect(coops.requests).toMatchObject([
    { path: '/mdapi/prod/webapi/stations.json', query: { type: 'tidepredictions' } },
  ]);
});

test('an empty station list is a failure', async () => {
  coops.setHandler(createCoopsHandler([]));
  await expect(client.fetchStations()).rejects.toThrow(ProviderError);
});

test('predictions are requested in GMT and in feet above MLLW', async () => {
  await client.fetchCurve(STATION.id, RANGE);
  expect(coops.requests[0].path).toBe('/api/prod/datagetter');
  expect(coops.requests[0].query).toEqual({
    product: 'predictions',
    format: 'json',
    application: 'Dueback',
    station: 'TEC0001',
    datum: 'MLLW',
    units: 'english',
    time_zone: 'gmt',
    interval: '6',
    begin_date: '20270109 05:00',
    end_date: '20270109 13:30',
  });
});

test('extremes have numeric heights and UTC times', async () => {
  expect(await client.fetchExtremes(STATION.id, RANGE)).toEqual([
    { t: '2027-01-09T06:00:00.000Z', vFt: -1, type: 'low' },
    { t: '2027-01-09T12:00:00.000Z', vFt: 5, type: 'high' },
  ]);
});

test.each([200, 400])(
  'an error body with status %d means that there are no predictions',
  async (status) => {
    coops.setHandler(() => ({ ...NO_PREDICTIONS_REPLY, status }));
    await expect(client.fetchExtremes(STATION.id, RANGE)).rejects.toThrow(NoPredictionsError);
  },
);

test.each([
  ['HTML', '<html></html>'],
  ['null', null],
  ['no predictions', { predictions: [] }],
  ['a null prediction', { predictions: [null] }],
  ['an empty height', { predictions: [{ t: '2027-01-09 06:00', v: '', type: 'L' }] }],
  ['an impossible date', { predictions: [{ t: '2027-13-09 06:00', v: '1.0', type: 'L' }] }],
  ['a numeric time', { predictions: [{ t: 5, v: '1.0', type: 'L' }] }],
  ['no type', { predictions: [{ t: '2027-01-09 06:00', v: '1.0' }] }],
])('a body with %s is a failure', async (_name, body) => {
  coops.setHandler(() => ({ body }));
  await expect(client.fetchExtremes(STATION.id, RANGE)).rejects.toThrow(ProviderError);
});

// Jest cannot change its own time zone, so the client runs in a child process.
test.each([
  ['UTC', 12],
  ['America/New_York', 7],
  ['Pacific/Honolulu', 2],
])(
  'in %s, the next high is the same instant on the day that daylight saving ends',
  async (timeZone, localHour) => {
    const script = `
    const { createCoopsClient } = require('./server/src/tides/coopsClient');
    const { findNextExtremes } = require('./src/core/tides/tideCurve');
    const now = Date.parse('2026-11-01T05:30Z');
    createCoopsClient({ baseUrl: '${coops.url}', clock: { getTime: () => now } })
      .fetchExtremes('${STATION.id}', { start: now, end: Date.parse('2026-11-02T05:30Z') })
      .then((extremes) => findNextExtremes(extremes, now).find(({ type }) => type === 'high'))
      .then(({ t }) => console.log(JSON.stringify({ t, localHour: new Date(t).getHours() })));`;
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--require', 'tsx/cjs', '--eval', script],
      {
        env: { ...process.env, TZ: timeZone },
      },
    );
    expect(JSON.parse(stdout)).toEqual({ t: '2026-11-01T12:00:00.000Z', localHour });
  },
);
