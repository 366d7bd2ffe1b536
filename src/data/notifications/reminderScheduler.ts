import type { Reminder } from '@core/notifications/localNotification';

import type { Adapters } from '../adapters';
import type { ServerClock } from '../api/serverClock';
import { coalesceRuns } from '../tasks';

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
  /** Lists the expected reminders, with times on the server's clock. */
  listReminders: () => Promise<Reminder[]>;
}

export function createReminderScheduler({
  adapters,
  clock,
  signal,
  idPrefix,
  listReminders,
}: ReminderSchedulerOptions): ReminderScheduler {
  const { notifications, phoneClock } = adapters;
  let scheduledJson: string | null = null;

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
