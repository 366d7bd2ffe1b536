import type { Report, VoteKind } from '@core/reports/report';
import type { ReportInput } from '@core/reports/reportSchema';
import type { AxiosResponse } from 'axios';

import { requireSuccess, type ApiUser } from './apiUser';

/** Builds the request body of a pinned debris report in San Francisco Bay. */
export function buildReportInput(overrides?: Partial<ReportInput>): Partial<ReportInput> {
  return { type: 'debris', mode: 'pinned', lat: 37.8, lon: -122.4, ...overrides };
}

export function postReport({ http }: ApiUser, overrides?: Partial<ReportInput>): Promise<Report> {
  return requireSuccess(http.post('/reports', buildReportInput(overrides)));
}

export function postVote(
  { http }: ApiUser,
  report: Report,
  kind: VoteKind,
): Promise<AxiosResponse> {
  return http.post(`/reports/${report.id}/vote`, { kind });
}
