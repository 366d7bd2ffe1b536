import {
  buildDeadlineReminder,
  FOLLOWER_REMINDER_PREFIX,
  getAlertId,
  isAlertObsolete,
} from '@core/follow/followerNotifications';
import type { Reminder } from '@core/notifications/localNotification';
import { isMonitored, wasFiled, type Plan, type PlanPreview } from '@core/plans/plan';
import type { Collection } from '@data/cache/collection';
import { createNotificationInbox } from '@data/notifications/notificationInbox';
import { createReminderScheduler } from '@data/notifications/reminderScheduler';
import { createPlanCollection, syncPlanCollection } from '@data/plans/planCollection';
import { combineSubscriptions, type Unsubscribe } from '@data/subscriptions';
import { logFailure } from '@data/tasks';

import type { UserContext } from '../contexts';

export interface FollowServices {
  followedPlans: Collection<Plan>;
  previewPlan(shareCode: string): Promise<PlanPreview>;
  followPlan(shareCode: string): Promise<Plan>;
  unfollowPlan(planId: string): Promise<void>;
  syncInBackground(): Promise<void>;
  start(): Unsubscribe;
}

export function createFollowServices(context: UserContext): FollowServices {
  const { adapters, api, storage, clock, live, preferences, phoneSettings, planGeometries } =
    context;
  const { notifications } = adapters;
  // These are not in the evictable cache, because the rescue steps must open offline.
  const followedPlans = createPlanCollection({
    api,
    storage,
    clock,
    key: 'followedPlans',
    path: '/plans/following',
  });

  const areNotificationsEnabled = (): boolean => preferences.getState().areNotificationsEnabled;
  const showNewNotifications = createNotificationInbox({
    api,
    storage,
    notifications,
    signal: context.signal,
    areNotificationsEnabled,
  });

  async function listReminders(): Promise<Reminder[]> {
    await followedPlans.loadStoredData();
    const monitoredPlans =
      followedPlans.getState().data?.filter(isMonitored).filter(wasFiled) ?? [];
    return areNotificationsEnabled() ? monitoredPlans.map(buildDeadlineReminder) : [];
  }
  const reminders = createReminderScheduler({
    ...context,
    idPrefix: FOLLOWER_REMINDER_PREFIX,
    listReminders,
  });

  async function removeObsoleteData(previousPlan: Plan): Promise<void> {
    const plan = followedPlans.findItem(previousPlan.id);
    if (isAlertObsolete(previousPlan, plan, clock.getTime())) {
      await notifications.dismissNotification(getAlertId(previousPlan.id));
    }
    if (!plan) await planGeometries.deleteGeometry(previousPlan.id);
  }

  followedPlans.subscribe((_state, previousState) =>
    previousState.data?.forEach((plan) => removeObsoleteData(plan).catch(logFailure)),
  );

  return {
    followedPlans,
    previewPlan: (shareCode) => api.sendRequest({ path: `/plans/by-code/${shareCode}` }),
    async followPlan(shareCode) {
      const plan = await api.sendRequest<Plan>({
        method: 'POST',
        path: `/plans/by-code/${shareCode}/follow`,
        isValidResult: (result) => result.shareCode === shareCode,
      });
      await followedPlans.upsertItem(plan).catch(logFailure);
      return plan;
    },
    async unfollowPlan(planId) {
      await api.sendRequest({ method: 'DELETE', path: `/plans/${planId}/follow` });
      await followedPlans.removeItem(planId).catch(logFailure);
    },
    async syncInBackground() {
      await Promise.all([followedPlans.refreshData(), showNewNotifications()]);
      await reminders.syncReminders();
    },
    start: () =>
      combineSubscriptions(
        syncPlanCollection(followedPlans, live),
        live.subscribeToResync(showNewNotifications),
        live.subscribeToMessages('notification', showNewNotifications),
        // The plan is not in the list yet when the skipper has just added this user as linked crew.
        live.subscribeToMessages('notification', followedPlans.refreshData),
        followedPlans.subscribe(reminders.syncReminders),
        preferences.subscribe(reminders.syncReminders),
        phoneSettings.subscribe(reminders.rescheduleReminders),
      ),
  };
}
