import type { FixUploadResult, Plan } from '@core/plans/plan';
import type { Report } from '@core/reports/report';
import type { ReportInput } from '@core/reports/reportSchema';
import { MINUTE_MS } from '@core/time/time';
import type { QueuedAction } from '@core/trips/unsentActions';

import { isPermanentRefusal } from '../api/ApiError';
import type { ApiClient, ApiRequest } from '../api/apiClient';
import type { FixBatch } from './fixBacklog';

export interface QueuedReport {
  id: string;
  input: ReportInput;
}

/** The two outcomes that remove an item from the queue. Any other outcome rejects. */
export type UploadOutcome<Result> = { result: Result } | { refusalMessage: string };

async function sendUpload<Result>(
  api: ApiClient,
  request: ApiRequest<Result>,
): Promise<UploadOutcome<Result>> {
  try {
    return { result: await api.sendRequest(request) };
  } catch (error) {
    if (isPermanentRefusal(error)) return { refusalMessage: error.message };
    throw error;
  }
}

export function uploadAction(
  api: ApiClient,
  { planId, action }: QueuedAction,
): Promise<UploadOutcome<Plan>> {
  const { type, ...body } = action;
  return sendUpload<Plan>(api, {
    method: type === 'set_sharing' ? 'PUT' : 'POST',
    path: `/plans/${planId}/${type === 'set_sharing' ? 'sharing' : type}`,
    body,
    isValidResult: (plan) => plan.id === planId,
  });
}

export function uploadReport(
  api: ApiClient,
  { id, input }: QueuedReport,
): Promise<UploadOutcome<Report>> {
  return sendUpload<Report>(api, {
    method: 'POST',
    path: '/reports',
    body: { ...input, id },
    isValidResult: (report) => report.id === id,
  });
}

export function uploadFixes(
  api: ApiClient,
  { planId, fixes }: FixBatch,
): Promise<UploadOutcome<FixUploadResult>> {
  return sendUpload<FixUploadResult>(api, {
    method: 'POST',
    path: `/plans/${planId}/fixes`,
    body: { fixes },
    // A full batch is about 80 kB, which a weak signal cannot carry within the default timeout.
    timeoutMs: MINUTE_MS,
    isValidResult: ({ acceptedCount = 0, duplicateCount = 0, rejectedCount = 0 }) =>
      acceptedCount + duplicateCount + rejectedCount === fixes.length,
  });
}
