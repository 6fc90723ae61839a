import type { Role } from '../../core/api';
import type { PushData } from '../../core/platform';
import type { NotificationType } from './notifications.service';

export const INBOX_LINK = 'salonside://notifications';

interface LinkContext {
  resourceId: string | undefined;
  date: string | undefined;
  role: Role;
}

/** Returns null when the notification has no screen of its own for `context.role`. */
type LinkBuilder = (context: LinkContext) => string | null;

function buildLink(path: string, params: Record<string, string | undefined> = {}): string {
  const query = Object.entries(params)
    .flatMap(([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []))
    .join('&');
  return `salonside://${path}${query && `?${query}`}`;
}

function buildManagerRecordLink(path: string, { resourceId, role }: LinkContext): string | null {
  return role === 'manager' && resourceId
    ? buildLink(`${path}/${encodeURIComponent(resourceId)}`)
    : null;
}

const buildBonusLink: LinkBuilder = () => buildLink('bonuses');
const buildScheduleLink: LinkBuilder = ({ date }) => buildLink('schedule', { date });
const buildTimecardLink: LinkBuilder = ({ resourceId, date }) =>
  buildLink('timecards', { userId: resourceId, date });
const buildTimeOffLink: LinkBuilder = ({ resourceId, date, role }) =>
  role === 'manager'
    ? buildLink('schedule', { section: 'timeOff', requestId: resourceId, date })
    : buildLink('requests', { requestId: resourceId });

const LINK_BUILDERS = new Map<string, LinkBuilder>(
  Object.entries({
    accountLocked: context => buildManagerRecordLink('employees', context),
    approvalRequested: context => buildManagerRecordLink('approvals', context),
    bonusActive: buildBonusLink,
    bonusReached: buildBonusLink,
    payPeriodClosed: ({ date }) => buildLink('pay-breakdown', { period: 'payPeriod', date }),
    saleCompleted: context => buildManagerRecordLink('receipts', context),
    schedulePosted: buildScheduleLink,
    shiftChanged: buildScheduleLink,
    shiftReminder: buildScheduleLink,
    // The inbox shows a message in full.
    teamMessage: () => null,
    timecardCorrected: buildTimecardLink,
    timecardFlagged: buildTimecardLink,
    timeOffAnswered: buildTimeOffLink,
    timeOffRequested: buildTimeOffLink,
  } satisfies Record<NotificationType, LinkBuilder>),
);

/** Returns the deep link of the screen that a notification is about, or null if `role` has none. */
export function getNotificationLink(
  { type, resourceId, date }: PushData,
  role: Role,
): string | null {
  return LINK_BUILDERS.get(type)?.({ resourceId, date, role }) ?? null;
}
