import type { PushService, Reminder } from '../../core/platform';
import type { UpcomingShift } from './schedule.service';

export interface ReminderScheduler {
  /** Makes the phone's pending reminders match `upcomingShifts`. */
  reconcileReminders(upcomingShifts: UpcomingShift[]): Promise<void>;
  /** Cancels every reminder, and makes later calls schedule nothing. */
  stopReminders(): Promise<void>;
}

/** The shift id is also the id under which the server's reminder is shown, so only one appears. */
function buildReminder({ shift, remindAt, reminderTitle, reminderBody }: UpcomingShift): Reminder {
  return {
    title: reminderTitle,
    body: reminderBody,
    triggerAt: Date.parse(remindAt),
    data: {
      notificationId: shift.id,
      type: 'shiftReminder',
      resourceId: shift.id,
      date: shift.date,
    },
  };
}

export function createReminderScheduler(push: PushService): ReminderScheduler {
  let lastRun = Promise.resolve();
  let isStopped = false;

  async function replaceReminders(upcomingShifts: UpcomingShift[]): Promise<void> {
    const reminders = upcomingShifts.map(buildReminder).filter(item => item.triggerAt > Date.now());
    const expectedIds = new Set(reminders.map(reminder => reminder.data.notificationId));
    const staleIds = (await push.listReminderIds()).filter(id => !expectedIds.has(id));

    await Promise.all(staleIds.map(id => push.cancelReminder(id)));
    await Promise.all(reminders.map(reminder => push.scheduleReminder(reminder)));
  }

  // Runs are serial, or a slow one could restore a reminder that a later one cancelled.
  function reconcileReminders(upcomingShifts: UpcomingShift[]): Promise<void> {
    lastRun = lastRun
      .then(() => replaceReminders(isStopped ? [] : upcomingShifts))
      .catch(() => {
        // The next event or foreground retries, and the server sends its own reminder.
      });
    return lastRun;
  }

  return {
    reconcileReminders,
    stopReminders() {
      isStopped = true;
      return reconcileReminders([]);
    },
  };
}
