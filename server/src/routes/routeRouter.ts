import { getPathDistanceNm } from '@core/geo/distance';
import { parseRouteInput } from '@core/routes/routeSchema';
import type { Router } from 'express';

import type { ServerContext } from '../context';
import { createSavedRecordRouter } from '../savedRecords/savedRecordRouter';
import { routeColumns, routes, routeSummaryColumns } from './tables';

export function createRouteRouter(context: ServerContext): Router {
  return createSavedRecordRouter(context, {
    recordName: 'Route',
    table: routes,
    columns: routeColumns,
    listColumns: routeSummaryColumns,
    parseValues(body) {
      const input = parseRouteInput(body);
      return {
        ...input,
        pointCount: input.points.length,
        distanceNm: getPathDistanceNm(input.points),
      };
    },
  });
}
