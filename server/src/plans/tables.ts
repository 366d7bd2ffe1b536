import type { Boat } from '@core/boats/boat';
import type { CrewMember } from '@core/crew/crewMember';
import { PLAN_STATUSES } from '@core/plans/plan';
import type { RoutePoint, RouteSummary } from '@core/routes/route';
import { sql } from 'drizzle-orm';
import {
  boolean,
  char,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { isoTimestamp } from '../database/columns';

/** The saved records that a plan refers to. */
export interface PlanSnapshot {
  boat: Boat | null;
  crew: CrewMember[];
  route: RouteSummary | null;
}

export const ONE_PLAN_UNDERWAY_INDEX = 'float_plans_one_underway_per_owner';

export const planStatusEnum = pgEnum('plan_status', PLAN_STATUSES);

export const floatPlans = pgTable(
  'float_plans',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    // These three have no foreign keys: a filed plan outlives the records that it copied.
    boatId: uuid(),
    routeId: uuid(),
    crewIds: uuid().array().notNull(),
    /** Copied at File. Null for a draft, which shows the saved records as they are now. */
    snapshot: jsonb().$type<PlanSnapshot>(),
    /** The points of `snapshot.route`, in their own column so that lists do not read them. */
    routePoints: jsonb().$type<RoutePoint[]>(),
    isSolo: boolean().notNull(),
    departurePoint: text(),
    destination: text(),
    departAt: isoTimestamp(),
    eta: isoTimestamp(),
    graceMin: integer().notNull(),
    timeZone: text().notNull(),
    rescueName: text(),
    rescuePhone: text(),
    notes: text(),
    status: planStatusEnum().notNull().default('draft'),
    revision: integer().notNull().default(1),
    shareCode: char({ length: 8 }).unique('float_plans_share_code_unique'),
    isSharing: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
    startedAt: isoTimestamp(),
    extendedAt: isoTimestamp(),
    endedAt: isoTimestamp(),
    /** The deadline, until its alert has been sent or has become unnecessary. */
    alertDueAt: isoTimestamp(),
    /** True from an alert until its all-clear. */
    hasOpenAlert: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.ownerId),
    index()
      .on(table.alertDueAt)
      .where(sql`alert_due_at is not null`),
    uniqueIndex(ONE_PLAN_UNDERWAY_INDEX)
      .on(table.ownerId)
      .where(sql`status in ('active', 'overdue')`),
  ],
);

export const followers = pgTable(
  'followers',
  {
    planId: uuid()
      .notNull()
      .references(() => floatPlans.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    isCrew: boolean().notNull().default(false),
    /** A follower who joined by code stays a follower after leaving the crew. */
    hasJoinedByCode: boolean().notNull().default(false),
    addedAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.planId, table.userId] }), index().on(table.userId)],
);

export type PlanRowUpdate = Partial<typeof floatPlans.$inferInsert>;
