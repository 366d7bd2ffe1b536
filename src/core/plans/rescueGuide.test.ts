import { buildPlan } from '@dev/builders/buildPlan';

import { buildRescueScript, describeLastPosition, listRescueSteps } from './rescueGuide';

const NOW = Date.parse('2027-01-10T00:10:00Z');
const LAST_FIX = {
  lat: 37.85,
  lon: -122.45,
  recordedAt: '2027-01-09T22:00:00.000Z',
  sogKn: 5.2,
  cogDeg: 45,
  accuracyM: 8,
};

describe('listRescueSteps', () => {
  test('calls the people aboard before the rescue authority', () => {
    expect(listRescueSteps(buildPlan())).toMatchObject([
      { title: 'Call the skipper', contacts: [{ phone: '415 555 0142' }] },
      { title: 'Call the others aboard', contacts: [{ phone: '415 555 0177' }] },
      { title: 'If you reach them and they are safe, stop here', contacts: [] },
      {
        title: 'Otherwise, call Coast Guard Sector San Francisco',
        contacts: [{ phone: '415 555 0100' }],
      },
    ]);
  });

  test('omits the crew step for a solo trip', () => {
    const titles = listRescueSteps(buildPlan({ crew: [] })).map(({ title }) => title);

    expect(titles).not.toContain('Call the others aboard');
  });

  test('says when the plan has no number to call', () => {
    const plan = buildPlan({
      skipper: { displayName: null, phone: null },
      crew: [{ name: 'Tom', phone: null }],
    });

    const expectedStep = { contacts: [], instruction: expect.stringContaining('no number') };
    expect(listRescueSteps(plan).slice(0, 2)).toMatchObject([expectedStep, expectedStep]);
  });
});

describe('buildRescueScript', () => {
  test('has everything that a search needs', () => {
    const plan = buildPlan({
      startedAt: '2027-01-09T17:20:00.000Z',
      lastFix: LAST_FIX,
      notes: 'EPIRB aboard',
    });

    expect(buildRescueScript(plan, NOW)).toEqual([
      'I am reporting an overdue boat named Petrel.',
      'Description: 32 ft sloop, white hull. Registration: CF 4821 KM. Radio call sign: WDK4821. MMSI: 338123456.',
      '2 people are aboard: Maya Okafor (skipper), 415 555 0142; Tom Reyes, 415 555 0177.',
      'It left Berkeley Marina on Sat, Jan 9, 9:20 AM PST.',
      'Its destination was Angel Island.',
      'It was due back on Sat, Jan 9, 3:00 PM PST.',
      "Last known position: 37° 51.000' N, 122° 27.000' W on Sat, Jan 9, 2:00 PM PST (2 h 10 min ago), speed 5.2 kn, course 045°T.",
      "The skipper's notes: EPIRB aboard",
    ]);
  });

  test('does not claim that a trip which never started has left', () => {
    expect(buildRescueScript(buildPlan(), NOW)).toContain(
      'It was due to leave Berkeley Marina on Sat, Jan 9, 9:00 AM PST. The skipper did not confirm leaving.',
    );
  });

  test('reads correctly with only the required fields', () => {
    const plan = buildPlan({
      boat: { ...buildPlan().boat, registration: null, callSign: null, mmsi: null },
      skipper: { displayName: null, phone: null },
      crew: [],
      departurePoint: null,
      destination: null,
      startedAt: '2027-01-09T17:20:00.000Z',
    });

    expect(buildRescueScript(plan, NOW).slice(1)).toEqual([
      'Description: 32 ft sloop, white hull.',
      '1 person is aboard: Name not given (skipper), no phone given.',
      'It left on Sat, Jan 9, 9:20 AM PST.',
      'It was due back on Sat, Jan 9, 3:00 PM PST.',
      'No position was received from the boat.',
    ]);
  });
});

test('the last position has a warning when it is approximate', () => {
  const plan = buildPlan({ lastFix: { ...LAST_FIX, accuracyM: 3704 } });

  expect(describeLastPosition(plan, NOW)).toMatch(/This position may be off by 2\.0 nm\.$/);
});
