import { ROUTE_SOURCES, type RoutePoint } from '@core/routes/route';
import { index, integer, jsonb, numeric, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { savedRecordColumns } from '../savedRecords/savedRecordColumns';

export const routeSourceEnum = pgEnum('route_source', ROUTE_SOURCES);

export const routes = pgTable(
  'routes',
  {
    ...savedRecordColumns,
    name: text().notNull(),
    source: routeSourceEnum().notNull(),
    points: jsonb().$type<RoutePoint[]>().notNull(),
    pointCount: integer().notNull(),
    distanceNm: numeric({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

const { id, name, source, points, pointCount, distanceNm, createdAt, updatedAt } = routes;

/** Selects a `RouteSummary`. */
export const routeSummaryColumns = {
  id,
  name,
  source,
  pointCount,
  distanceNm,
  createdAt,
  updatedAt,
};

/** Selects a `Route`. */
export const routeColumns = { ...routeSummaryColumns, points };
