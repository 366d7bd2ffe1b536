import type { Report } from '@core/reports/report';
import type { ReportInput } from '@core/reports/reportSchema';
import { MINUTE_MS, toIsoTime } from '@core/time/time';

import { requireSuccess, type ApiUser } from '../testing/apiUser';
import { postReport, postVote } from '../testing/reportRequests';
import type { CreateSampleUser } from './seedDatabase';

interface SampleReport extends Partial<ReportInput> {
  lat: number;
  lon: number;
  ageMin: number;
}

/** The log is beside the preview's simulated track, which opens the "Still there?" prompt. */
const AT_POSITION_SAMPLES: SampleReport[] = [
  { type: 'debris', note: 'Log, barely afloat', lat: 37.8345, lon: -122.402, ageMin: 25 },
  { type: 'wave', waveFt: 3.5, lat: 37.8185, lon: -122.432, ageMin: 8 },
  { type: 'weather', weather: 'fog', lat: 37.817, lon: -122.485, ageMin: 14 },
  { type: 'weather', weather: 'calm', lat: 37.782, lon: -122.366, ageMin: 70 },
  { type: 'wildlife', note: 'Seals', lat: 37.857, lon: -122.405, ageMin: 40 },
  { type: 'coast_guard', note: 'Safety checks', lat: 37.8, lon: -122.383, ageMin: 18 },
];

const PINNED_SAMPLES: SampleReport[] = [
  { type: 'wildlife', note: 'Whale, heading west', lat: 37.839, lon: -122.438, ageMin: 5 },
  { type: 'wave', waveFt: 2, lat: 37.848, lon: -122.372, ageMin: 35 },
  { type: 'weather', weather: 'squall', lat: 37.878, lon: -122.392, ageMin: 10 },
  { type: 'weather', weather: 'rain', lat: 37.7, lon: -122.3, ageMin: 50 },
  { type: 'debris', note: 'Crab pots', lat: 37.79, lon: -122.55, ageMin: 130 },
  { type: 'coast_guard', note: 'Security zone', lat: 37.797, lon: -122.343, ageMin: 95 },
];

const UNVERIFIED_SAMPLE: SampleReport = {
  type: 'weather',
  weather: 'thunderstorm',
  lat: 37.74,
  lon: -122.75,
  ageMin: 20,
  reporterFix: null,
};

function postSample(author: ApiUser, { ageMin, ...input }: SampleReport): Promise<Report> {
  const observedAt = toIsoTime(Date.now() - ageMin * MINUTE_MS);
  const reporterFix = { lat: input.lat, lon: input.lon, accuracyM: 12, recordedAt: observedAt };
  return postReport(author, { observedAt, reporterFix, ...input });
}

/** Posts reports of every type and mode around San Francisco Bay, with ages relative to now. */
export async function seedReports(createSampleUser: CreateSampleUser): Promise<void> {
  const firstAuthor = await createSampleUser('Noor Haddad');
  const secondAuthor = await createSampleUser('Owen Brandt');
  for (const sample of AT_POSITION_SAMPLES) {
    const report = await postSample(firstAuthor, { ...sample, mode: 'at_position' });
    await requireSuccess(postVote(secondAuthor, report, 'confirm'));
  }
  for (const sample of [...PINNED_SAMPLES, UNVERIFIED_SAMPLE]) {
    await postSample(secondAuthor, { ...sample, mode: 'pinned' });
  }
}
