import type { IconName, Tone } from '../../ui';
import type { NotificationType } from './notifications.service';

export const PREFERENCE_SECTIONS = ['Store', 'Schedule', 'Pay', 'Team'] as const;

interface NotificationTypeDetails {
  section: (typeof PREFERENCE_SECTIONS)[number];
  label: string;
  description: string;
  icon: IconName;
  iconTone?: Tone;
}

const NOTIFICATION_TYPES: Record<NotificationType, NotificationTypeDetails> = {
  approvalRequested: {
    section: 'Store',
    label: 'Approvals',
    description: 'A sale is rung under the minimum price',
    icon: 'check-decagram-outline',
    iconTone: 'warning',
  },
  timeOffRequested: {
    section: 'Store',
    label: 'Time-off requests',
    description: 'Someone asks for time off',
    icon: 'beach',
  },
  accountLocked: {
    section: 'Store',
    label: 'Locked accounts',
    description: 'Someone enters five wrong PINs',
    icon: 'lock-outline',
    iconTone: 'danger',
  },
  saleCompleted: {
    section: 'Store',
    label: 'Sales',
    description: 'Every completed sale',
    icon: 'receipt-text-outline',
  },
  schedulePosted: {
    section: 'Schedule',
    label: 'Schedule posted',
    description: 'A week with your shifts is published',
    icon: 'calendar-check-outline',
  },
  shiftChanged: {
    section: 'Schedule',
    label: 'Shift changes',
    description: 'Your shift is added, moved or removed',
    icon: 'calendar-edit-outline',
  },
  shiftReminder: {
    section: 'Schedule',
    label: 'Shift reminders',
    description: 'An hour before each shift',
    icon: 'alarm',
  },
  timeOffAnswered: {
    section: 'Schedule',
    label: 'Time-off answers',
    description: 'Your request is approved or declined',
    icon: 'beach',
  },
  bonusActive: {
    section: 'Pay',
    label: 'New bonuses',
    description: 'A bonus you can earn starts',
    icon: 'flag-outline',
  },
  bonusReached: {
    section: 'Pay',
    label: 'Bonuses reached',
    description: 'You reach a bonus goal',
    icon: 'trophy-outline',
    iconTone: 'success',
  },
  timecardFlagged: {
    section: 'Pay',
    label: 'Missed clock-outs',
    description: 'A timecard needs checking',
    icon: 'clock-alert-outline',
    iconTone: 'warning',
  },
  timecardCorrected: {
    section: 'Pay',
    label: 'Timecard corrections',
    description: 'A manager changes your hours',
    icon: 'clock-edit-outline',
  },
  payPeriodClosed: {
    section: 'Pay',
    label: 'Pay period closed',
    description: 'Your pay for a period is final',
    icon: 'wallet-outline',
  },
  teamMessage: {
    section: 'Team',
    label: 'Team messages',
    description: 'A manager writes to the team',
    icon: 'message-text-outline',
  },
};

/** Returns undefined for a type that a newer server added. */
export function findTypeDetails(type: NotificationType): NotificationTypeDetails | undefined {
  return NOTIFICATION_TYPES[type];
}
