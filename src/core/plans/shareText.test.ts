import { buildPlan } from '@dev/builders/buildPlan';

import { buildShareText } from './shareText';

test('the text has what a reader without the app needs to start a search', () => {
  expect(buildShareText(buildPlan({ notes: 'EPIRB aboard' }))).toBe(`Float plan for Petrel

BOAT
Petrel: 32 ft sloop, white hull
Registration: CF 4821 KM
Radio call sign: WDK4821
MMSI: 338123456

PEOPLE ABOARD: 2
Maya Okafor (skipper), 415 555 0142
Tom Reyes, 415 555 0177

TRIP
Departure: Sat, Jan 9, 9:00 AM PST
From: Berkeley Marina
Destination: Angel Island
Due back (ETA): Sat, Jan 9, 3:00 PM PST
Notes: EPIRB aboard

WHEN TO WORRY
If you have not heard from us by Sat, Jan 9, 4:00 PM PST, call the people aboard.
If you cannot reach anyone, call Coast Guard Sector San Francisco on 415 555 0100 and read them this plan. They have not been sent it.

Follow in Dueback to see our position and be alerted if we are overdue.
Share code: ABCD-2345
dueback://follow/ABCD2345`);
});
