import type { FixInput } from '@core/fixes/fix';
import { getDeadline, type FiledPlan, type FixUploadResult } from '@core/plans/plan';
import { SECOND_MS, toIsoTime } from '@core/time/time';

import { requireSuccess, type ApiUser } from './apiUser';
import { createActivePlan, createFiledPlan, followPlan, type PlanOptions } from './planRequests';
import type { TestServer } from './testServer';

export interface FollowedTrip {
  skipper: ApiUser;
  follower: ApiUser;
  plan: FiledPlan;
  /** `/plans/ID` */
  planPath: string;
}

/** Creates the users one at a time, which holds one database connection. */
export async function createUsers(server: TestServer, userCount: number): Promise<ApiUser[]> {
  const users: ApiUser[] = [];
  while (users.length < userCount) users.push(await server.createUser());
  return users;
}

/** Creates a skipper, a plan that is due in 4 hours with 1 hour of grace, and its follower. */
export async function createFollowedTrip(
  server: TestServer,
  status: 'filed' | 'active' = 'active',
  options?: PlanOptions,
): Promise<FollowedTrip> {
  const skipper = await server.createUser();
  const follower = await server.createUser({ displayName: 'Ana Silva' });
  const createPlan = status === 'filed' ? createFiledPlan : createActivePlan;
  const plan = await createPlan(skipper, server.clock.getTime(), options);
  await followPlan(follower, plan);
  return { skipper, follower, plan, planPath: `/plans/${plan.id}` };
}

/** Moves the clock to one second after the plan's deadline, and runs the deadline check. */
export async function passDeadline(server: TestServer, plan: FiledPlan): Promise<void> {
  server.clock.advanceTime(getDeadline(plan) + SECOND_MS - server.clock.getTime());
  await server.checkDeadlines();
}

export function buildFixInput(recordedAt: number, overrides?: Partial<FixInput>): FixInput {
  const measurements = { sogKn: 5.2, cogDeg: 245, accuracyM: 8, batteryPct: 64 };
  return {
    lat: 37.8,
    lon: -122.4,
    recordedAt: toIsoTime(recordedAt),
    ...measurements,
    ...overrides,
  };
}

export function uploadFixes(
  { skipper, planPath }: Pick<FollowedTrip, 'skipper' | 'planPath'>,
  fixes: FixInput[],
): Promise<FixUploadResult> {
  return requireSuccess(skipper.http.post(`${planPath}/fixes`, { fixes }));
}
