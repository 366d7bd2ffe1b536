import type { Boat, BoatInput } from '@core/boats/boat';
import type { CrewMember, CrewMemberInput } from '@core/crew/crewMember';
import { wasFiled, type Plan } from '@core/plans/plan';
import type { PlanInput } from '@core/plans/planSchema';
import { createCollection, type Identified } from '@data/cache/collection';
import { createSavedRecords, type SavedRecords } from '@data/cache/savedRecords';
import { syncPlanCollection } from '@data/plans/planCollection';
import { combineSubscriptions, type Unsubscribe } from '@data/subscriptions';
import { logFailure } from '@data/tasks';

import type { UserContext } from '../contexts';

export interface PlanServices {
  boats: SavedRecords<Boat, BoatInput>;
  crew: SavedRecords<CrewMember, CrewMemberInput>;
  savePlan(planId: string, input: PlanInput): Promise<Plan>;
  filePlan(planId: string): Promise<void>;
  revokeShareCode(planId: string, shouldUnlinkCrew: boolean): Promise<void>;
  deletePlan(planId: string): Promise<void>;
  start(): Unsubscribe;
}

export function createPlanServices({
  api,
  cache,
  clock,
  live,
  ownPlans,
  phoneSettings,
  planGeometries,
}: UserContext): PlanServices {
  function createRecords<Item extends Identified, Input extends object>(
    key: string,
  ): SavedRecords<Item, Input> {
    const path = `/${key}`;
    return createSavedRecords(
      api,
      path,
      createCollection<Item>({ api, storage: cache, clock, key, path }),
    );
  }

  async function postPlanCommand(planId: string, command: string, body?: object): Promise<void> {
    const plan = await api.sendRequest<Plan>({
      method: 'POST',
      path: `/plans/${planId}/${command}`,
      body,
      isValidResult: ({ id }) => id === planId,
    });
    await ownPlans.upsertItem(plan).catch(logFailure);
  }

  /** Only a draft shows the saved records as they are now; a filed plan has its own copies. */
  function refreshDrafts(): void {
    const hasDraft = ownPlans.getState().data?.some((plan) => !wasFiled(plan));
    if (hasDraft) void ownPlans.refreshData();
  }

  const boats = createRecords<Boat, BoatInput>('boats');
  const crew = createRecords<CrewMember, CrewMemberInput>('crew');
  const planRecords = createSavedRecords<Plan, PlanInput>(api, '/plans', ownPlans);

  return {
    boats,
    crew,
    savePlan: planRecords.saveRecord,
    async filePlan(planId) {
      await postPlanCommand(planId, 'file');
      // The reminders start now, and a skipper who stays ashore never reaches Start trip.
      phoneSettings.requestNotifications().catch(logFailure);
    },
    async revokeShareCode(planId, shouldUnlinkCrew) {
      await postPlanCommand(planId, 'revoke-code', { shouldUnlinkCrew });
      if (shouldUnlinkCrew) await crew.refreshData();
    },
    async deletePlan(planId) {
      await planRecords.deleteRecord(planId);
      await planGeometries.deleteGeometry(planId).catch(logFailure);
    },
    start() {
      void boats.refreshData();
      void crew.refreshData();
      return combineSubscriptions(
        syncPlanCollection(ownPlans, live),
        boats.subscribe(refreshDrafts),
        crew.subscribe(refreshDrafts),
      );
    },
  };
}
