import { getNotificationLink } from '../../features/notifications/notificationLinks';
import { getDeepLinkAction } from '../deepLinks';

const date = '2027-01-11';

function getLink(type, role) {
  return getNotificationLink({ notificationId: '1', type, resourceId: '42', date }, role);
}

/** Returns the stack screen or tab that a notification's tap opens. */
function resolveTap(type, role) {
  const { name, params } = getDeepLinkAction(getLink(type, role), role).payload;
  return name === 'Tabs' ? [params.screen, params.params] : [name, params];
}

test.each([
  ['manager', 'approvalRequested', 'ApprovalDetail', { approvalId: '42' }],
  ['manager', 'saleCompleted', 'ReceiptDetail', { receiptId: '42' }],
  ['manager', 'accountLocked', 'EmployeeForm', { employeeId: '42' }],
  ['manager', 'timeOffRequested', 'Schedule', { section: 'timeOff', requestId: '42', date }],
  ['manager', 'timecardFlagged', 'Timecards', { userId: '42', date }],
  ['manager', 'timecardCorrected', 'Timecards', { userId: '42', date }],
  ['manager', 'bonusReached', 'MyBonuses', {}],
  ['manager', 'shiftReminder', 'Schedule', { date }],
  ['manager', 'payPeriodClosed', 'PayBreakdown', { period: 'payPeriod', date }],
  ['employee', 'schedulePosted', 'Schedule', { date }],
  ['employee', 'shiftChanged', 'Schedule', { date }],
  ['employee', 'shiftReminder', 'Schedule', { date }],
  ['employee', 'timeOffAnswered', 'Requests', { requestId: '42' }],
  ['employee', 'bonusActive', 'Bonuses', {}],
  ['employee', 'bonusReached', 'Bonuses', {}],
  ['employee', 'timecardFlagged', 'Timecards', { userId: '42', date }],
  ['employee', 'timecardCorrected', 'Timecards', { userId: '42', date }],
  ['employee', 'payPeriodClosed', 'PayBreakdown', { period: 'payPeriod', date }],
])('%s: %s opens %s', (role, type, expectedName, expectedParams) => {
  const [name, params] = resolveTap(type, role);

  expect([name, { ...params }]).toEqual([expectedName, expectedParams]);
});

test.each(['approvalRequested', 'saleCompleted', 'accountLocked', 'teamMessage', 'futureType'])(
  'an employee has no screen for %s',
  type => {
    expect(getLink(type, 'employee')).toBeNull();
  },
);
