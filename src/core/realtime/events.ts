import { createEmitter } from '../platform/emitter';
import { ALL_QUERY_ROOT_NAMES, type QueryRootName } from '../queries';

const PAY_ROOTS = ['dashboard', 'payroll', 'reports'] as const;
const SALE_ROOTS = [...PAY_ROOTS, 'receipts', 'today', 'approvals', 'bonuses', 'products'] as const;
const SCHEDULE_ROOTS = ['shifts', 'timeOff', 'dashboard'] as const;

/** The query roots that each server event makes stale. */
export const ROOTS_BY_EVENT = {
  resync: ALL_QUERY_ROOT_NAMES,
  'receipt.created': SALE_ROOTS,
  'receipt.updated': SALE_ROOTS,
  'receipt.voided': SALE_ROOTS,
  'approval.created': ['approvals', 'receipts', 'today'],
  'approval.decided': SALE_ROOTS,
  'timeclock.updated': [...PAY_ROOTS, 'timecards', 'today', 'employees'],
  'pay.updated': [
    ...PAY_ROOTS,
    'receipts',
    'timecards',
    'salaryGroups',
    'employees',
    'shifts',
    'bonuses',
  ],
  'bonus.updated': [...PAY_ROOTS, 'bonuses'],
  'shift.published': SCHEDULE_ROOTS,
  'shift.updated': SCHEDULE_ROOTS,
  'timeoff.created': ['timeOff', 'shifts'],
  'timeoff.answered': SCHEDULE_ROOTS,
  'timeoff.cancelled': ['timeOff', 'shifts'],
  // A person's name, photo and salary group appear in every domain.
  'employee.updated': ALL_QUERY_ROOT_NAMES,
  // Today shows a setup checklist until the store has a product.
  'product.updated': ['products', 'reports', 'today'],
  'message.created': ['messages', 'notifications'],
  'notification.created': ['notifications'],
  'notification.read': ['notifications'],
  'store.updated': ['store'],
} as const satisfies Record<string, readonly QueryRootName[]>;

export type ServerEventType = keyof typeof ROOTS_BY_EVENT;

/** `resync` means that events may have been missed. It also follows every reconnection. */
export interface ServerEvent {
  type: ServerEventType;
  id?: string;
}

export function isServerEvent(message: { type?: unknown }): message is ServerEvent {
  return typeof message.type === 'string' && message.type in ROOTS_BY_EVENT;
}

export const serverEvents = createEmitter<ServerEvent>();
