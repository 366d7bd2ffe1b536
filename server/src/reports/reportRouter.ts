import { VOTE_KINDS } from '@core/reports/report';
import { MAX_REPORT_RADIUS_NM } from '@core/reports/reportRules';
import { createChoice, createNumberInRange, positionFields } from '@core/validation/fields';
import { parseInput } from '@core/validation/parseInput';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { object } from 'yup';

import type { ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { parseRecordId } from '../http/requestInput';
import { createReport } from './createReport';
import { deleteReports } from './deleteReportsAndVotes';
import {
  createReportGoneError,
  findNearbyReports,
  findReports,
  readVisibleReport,
} from './reportQueries';
import { reports } from './tables';
import { castVote } from './votes';

const areaQuerySchema = object({
  ...positionFields,
  radius: createNumberInRange('Radius', 0, MAX_REPORT_RADIUS_NM).default(MAX_REPORT_RADIUS_NM),
});

const voteSchema = object({ kind: createChoice('Vote', VOTE_KINDS) });

export function createReportRouter(context: ServerContext): Router {
  const { database, clock } = context;
  const router = Router();

  router.get('/', async ({ query, userId }, response) => {
    const { lat, lon, radius } = parseInput(areaQuerySchema, query);
    const area = { lat, lon, radiusNm: radius };
    response.json({ items: await findNearbyReports(database, userId, area, clock.getTime()) });
  });

  router.post('/', async ({ body, userId }, response) => {
    const { report, isCreated } = await createReport(context, userId, body);
    response.status(isCreated ? 201 : 200).json(report);
  });

  router.get('/:id', async ({ params, userId }, response) => {
    const reportId = parseRecordId(params.id, 'Report');
    response.json(await readVisibleReport(database, userId, reportId, clock.getTime()));
  });

  router.delete('/:id', async ({ params, userId }, response) => {
    const hasId = eq(reports.id, parseRecordId(params.id, 'Report'));
    const [report] = await findReports(database, userId, hasId);
    if (!report) throw createReportGoneError();
    if (!report.isOwn)
      throw new HttpError(403, 'not_the_author', 'Only its author can delete a report');
    await runTransaction(database, (transaction) => deleteReports(context, transaction, hasId));
    response.sendStatus(204);
  });

  router.post('/:id/vote', async ({ params, body, userId }, response) => {
    const { kind } = parseInput(voteSchema, body);
    response.json(await castVote(context, userId, parseRecordId(params.id, 'Report'), kind));
  });

  return router;
}
