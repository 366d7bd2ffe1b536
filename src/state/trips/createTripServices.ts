import type { LocationReading } from '@core/fixes/locationReading';
import type { Reminder } from '@core/notifications/localNotification';
import { isMonitored, wasFiled } from '@core/plans/plan';
import type { TripAction } from '@core/plans/planActions';
import { SECOND_MS } from '@core/time/time';
import type { ReadinessProblem } from '@core/trips/readiness';
import {
  buildRecordingStoppedReminder,
  listDeadlineReminders,
  SKIPPER_REMINDER_PREFIX,
} from '@core/trips/skipperReminders';
import { listUnsentActions, prepareAction, projectPlan } from '@core/trips/unsentActions';
import { createReminderScheduler } from '@data/notifications/reminderScheduler';
import {
  combineSubscriptions,
  startInterval,
  type ReadonlyStore,
  type Unsubscribe,
} from '@data/subscriptions';
import { createLocationTask, type LocationTaskStatus } from '@data/trips/locationTask';
import { createTripRecorder, type TripRecorder } from '@data/trips/tripRecorder';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserContext } from '../contexts';
import { resolveReadinessProblem } from './resolveReadinessProblem';
import { subscribeToRefusals } from './subscribeToRefusals';

const TASK_CHECK_INTERVAL_MS = 30 * SECOND_MS;

export interface TripServices {
  recorder: TripRecorder;
  taskStatus: ReadonlyStore<LocationTaskStatus>;
  /** True from End trip until the user answers the offer to report the conditions. */
  isReportOffered: StoreApi<boolean>;
  /** Applies `action` on the phone and queues it. Resolves when it is stored, before it is sent. */
  performAction(planId: string, action: TripAction): Promise<void>;
  resolveProblem(problem: ReadinessProblem): Promise<void>;
  handleBackgroundReadings(readings: LocationReading[]): Promise<void>;
  syncInBackground(): Promise<void>;
  start(): Unsubscribe;
}

export function createTripServices(context: UserContext): TripServices {
  const { adapters, clock, ownPlans, queue, position, preferences, phoneSettings } = context;
  const recorder = createTripRecorder(context);
  const isReportOffered = createStore(() => false);
  subscribeToRefusals(context);

  // Timers do not run in the background, so an unsent action also needs the task's callbacks.
  const task = createLocationTask(adapters, () => {
    if (context.signal.aborted) return false;
    return recorder.findActiveRecording() !== null || queue.actions.getState().unsent.length > 0;
  });

  async function listReminders(): Promise<Reminder[]> {
    if (!preferences.getState().areNotificationsEnabled) return [];
    const { unsent } = queue.actions.getState();
    const monitoredPlans = ownPlans.getState().data?.filter(isMonitored).filter(wasFiled) ?? [];
    const recording = recorder.findActiveRecording();
    return [
      ...monitoredPlans.flatMap((plan) =>
        listDeadlineReminders(plan, listUnsentActions(unsent, plan.id)),
      ),
      ...(recording ? [buildRecordingStoppedReminder(recording, clock.getOffsetMs())] : []),
    ];
  }
  const reminders = createReminderScheduler({
    ...context,
    idPrefix: SKIPPER_REMINDER_PREFIX,
    shouldDismissObsolete: true,
    listReminders,
  });

  async function syncTaskAndReminders(): Promise<void> {
    await Promise.all([task.syncTask(), reminders.syncReminders()]);
  }

  return {
    recorder,
    taskStatus: task.status,
    isReportOffered,
    resolveProblem: (problem) => resolveReadinessProblem(context, problem),

    async performAction(planId, requestedAction) {
      const now = clock.getTime();
      const { unsent } = queue.actions.getState();
      const plans = ownPlans.getState().data?.map((plan) => projectPlan(plan, unsent, now)) ?? [];
      const action = prepareAction(plans, planId, requestedAction, now);
      if ('isSharing' in action && action.isSharing) await recorder.enableRecording(planId);
      // A headless launch finds the plan only in storage.
      await ownPlans.storeData();
      await queue.actions.appendItem({ id: adapters.device.createUuid(), planId, action });
      isReportOffered.setState(action.type === 'end');
      // Android starts a foreground service only from the foreground, so this precedes any request.
      await syncTaskAndReminders();
      void queue.flushAllItems();
    },

    async handleBackgroundReadings(readings) {
      task.recordDelivery();
      await recorder.recordReadings(readings);
      await queue.flushDueItems();
      await syncTaskAndReminders();
    },

    async syncInBackground() {
      await queue.flushAllItems();
      await ownPlans.refreshData();
      await syncTaskAndReminders();
    },

    start() {
      void syncTaskAndReminders();
      return combineSubscriptions(
        position.subscribeToReadings((reading) =>
          recorder.recordReadings([reading]).then(queue.flushDueItems),
        ),
        ownPlans.subscribe(syncTaskAndReminders),
        queue.actions.subscribe(syncTaskAndReminders),
        recorder.recording.subscribe(syncTaskAndReminders),
        preferences.subscribe(reminders.syncReminders),
        phoneSettings.subscribe(task.syncTask),
        phoneSettings.subscribe(reminders.rescheduleReminders),
        startInterval(syncTaskAndReminders, TASK_CHECK_INTERVAL_MS),
      );
    },
  };
}
