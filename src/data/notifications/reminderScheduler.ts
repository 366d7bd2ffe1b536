import type { Reminder } from '@core/notifications/localNotification';
import { MINUTE_MS } from '@core/time/time';

import type { Adapters } from '../adapters';
import type { ServerClock } from '../api/serverClock';
import { coalesceRuns } from '../tasks';

/** iOS truncates a trigger to whole seconds, and the clock offset can change after a delivery. */
const EARLY_DELIVERY_TOLERANCE_MS = MINUTE_MS;

export interface ReminderScheduler {
  /** Makes the scheduled reminders match `listReminders`, if its result has changed. Never rejects. */
  syncReminders(): Promise<void>;
  /** Schedules every reminder again, which a change of permission requires. */
  rescheduleReminders(): Promise<void>;
}

interface ReminderSchedulerOptions {
  adapters: Adapters;
  clock: ServerClock;
  /** Nothing is scheduled after this aborts. */
  signal: AbortSignal;
  /** The scheduler manages only the reminders whose ids start with this. */
  idPrefix: string;
  /** Dismisses a displayed reminder that is postponed or no longer expected. */
  shouldDismissObsolete?: boolean;
  /** Lists the expected reminders, with times on the server's clock. */
  listReminders: () => Promise<Reminder[]>;
}

export function createReminderScheduler({
  adapters,
  clock,
  signal,
  idPrefix,
  shouldDismissObsolete = false,
  listReminders,
}: ReminderSchedulerOptions): ReminderScheduler {
  const { notifications, phoneClock } = adapters;
  let scheduledJson: string | null = null;

  async function dismissObsoleteReminders(reminders: Reminder[]): Promise<void> {
    for (const id of await notifications.listDisplayedIds()) {
      const isDue = reminders.some(
        (reminder) =>
          reminder.id === id && reminder.time <= phoneClock.getTime() + EARLY_DELIVERY_TOLERANCE_MS,
      );
      if (id.startsWith(idPrefix) && !isDue) await notifications.dismissNotification(id);
    }
  }

  const syncReminders = coalesceRuns(async () => {
    const reminders = (await listReminders()).map((reminder) => ({
      ...reminder,
      time: reminder.time - clock.getOffsetMs(),
    }));
    const json = JSON.stringify(reminders);
    if (json === scheduledJson || signal.aborted) return;
    scheduledJson = null;

    const now = phoneClock.getTime();
    for (const { id, time } of await notifications.listScheduledReminders()) {
      const expected = reminders.find((reminder) => reminder.id === id);
      // A reminder that is due but still scheduled is left: Android can deliver an inexact alarm late.
      const isObsolete = !expected || (expected.time <= now && time > now);
      if (id.startsWith(idPrefix) && isObsolete) await notifications.cancelReminder(id);
    }
    for (const reminder of reminders) {
      if (reminder.time > phoneClock.getTime() && !signal.aborted)
        await notifications.scheduleReminder(reminder);
    }
    if (shouldDismissObsolete) await dismissObsoleteReminders(reminders);
    scheduledJson = json;
  });

  return {
    syncReminders,
    async rescheduleReminders() {
      await syncReminders();
      scheduledJson = null;
      await syncReminders();
    },
  };
}
