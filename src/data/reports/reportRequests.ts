import type { Report, VoteKind } from '@core/reports/report';

import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/apiClient';

/** Returns whether the server answered that the report has expired, or is hidden or deleted. */
export function isReportGoneError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

export function requestVote(api: ApiClient, reportId: string, kind: VoteKind): Promise<Report> {
  return api.sendRequest<Report>({
    method: 'POST',
    path: `/reports/${reportId}/vote`,
    body: { kind },
    isValidResult: ({ id }) => id === reportId,
  });
}

/** Also resolves when the report is already gone. */
export async function requestDeletion(api: ApiClient, reportId: string): Promise<void> {
  try {
    await api.sendRequest({ method: 'DELETE', path: `/reports/${reportId}` });
  } catch (error) {
    if (!isReportGoneError(error)) throw error;
  }
}
