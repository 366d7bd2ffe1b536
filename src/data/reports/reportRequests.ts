import type { Report, VoteKind } from '@core/reports/report';

import { isNotFoundError } from '../api/ApiError';
import type { ApiClient } from '../api/apiClient';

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
    if (!isNotFoundError(error)) throw error;
  }
}
