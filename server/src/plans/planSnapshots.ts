import type { Boat } from '@core/boats/boat';
import type { CrewMember } from '@core/crew/crewMember';
import type { PlanInput } from '@core/plans/planSchema';
import type { RoutePoint, RouteSummary } from '@core/routes/route';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { boatColumns, boats } from '../boats/tables';
import { crewMemberColumns, crewMembers } from '../crew/tables';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { routes, routeSummaryColumns } from '../routes/tables';
import type { PlanSnapshot } from './tables';

type References = Pick<PlanInput, 'boatId' | 'crewIds' | 'routeId'>;

interface SavedRecords {
  boats: Boat[];
  crew: CrewMember[];
  routes: RouteSummary[];
}

/** Loads the records that `plans` refer to. With `ownerId`, other users' records are omitted. */
export async function findSavedRecords(
  database: Queryable,
  plans: References[],
  ownerId?: string,
): Promise<SavedRecords> {
  const ids = plans.flatMap(({ boatId, routeId, crewIds }) => [boatId, routeId, ...crewIds]);
  if (ids.every((id) => id === null)) return { boats: [], crew: [], routes: [] };

  function isReferenced(table: typeof boats | typeof crewMembers | typeof routes): SQL | undefined {
    const isOwned = ownerId === undefined ? undefined : eq(table.ownerId, ownerId);
    return and(sql`${table.id} = any(${sql.param(ids)})`, isOwned);
  }

  return {
    boats: await database.select(boatColumns).from(boats).where(isReferenced(boats)),
    crew: await database
      .select(crewMemberColumns)
      .from(crewMembers)
      .where(isReferenced(crewMembers)),
    routes: await database.select(routeSummaryColumns).from(routes).where(isReferenced(routes)),
  };
}

/** Takes the first record with each referenced id, and omits ids that have none. */
export function selectSnapshot(records: SavedRecords, references: References): PlanSnapshot {
  return {
    boat: records.boats.find(({ id }) => id === references.boatId) ?? null,
    crew: references.crewIds.flatMap(
      (crewId) => records.crew.find(({ id }) => id === crewId) ?? [],
    ),
    route: records.routes.find(({ id }) => id === references.routeId) ?? null,
  };
}

function createMissingRecordError(recordName: string): HttpError {
  return new HttpError(
    400,
    'unknown_record',
    `That ${recordName} is no longer saved. Choose another.`,
  );
}

/**
 * Resolves `references` against the copies in `filedSnapshot`, then against the owner's records.
 * Throws 400 for an id that is in neither.
 */
export async function resolveSnapshot(
  database: Queryable,
  ownerId: string,
  references: References,
  filedSnapshot?: PlanSnapshot,
): Promise<PlanSnapshot> {
  const records = await findSavedRecords(database, [references], ownerId);
  if (filedSnapshot?.boat) records.boats.unshift(filedSnapshot.boat);
  if (filedSnapshot?.route) records.routes.unshift(filedSnapshot.route);
  if (filedSnapshot) records.crew.unshift(...filedSnapshot.crew);

  const snapshot = selectSnapshot(records, references);
  if (references.boatId && !snapshot.boat) throw createMissingRecordError('boat');
  if (references.routeId && !snapshot.route) throw createMissingRecordError('route');
  if (references.crewIds.length > snapshot.crew.length)
    throw createMissingRecordError('crew member');
  return snapshot;
}

export async function findSavedRoutePoints(
  database: Queryable,
  routeId: string | null,
): Promise<RoutePoint[] | null> {
  if (routeId === null) return null;
  const [route] = await database
    .select({ points: routes.points })
    .from(routes)
    .where(eq(routes.id, routeId));
  return route?.points ?? null;
}
