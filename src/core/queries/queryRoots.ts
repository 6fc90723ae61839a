/** Every query key starts with one of these roots, which is how server events find it. */
export const queryRoots = {
  me: ['me'],
  store: ['store'],
  dashboard: ['dashboard'],
  receipts: ['receipts'],
  today: ['today'],
  approvals: ['approvals'],
  notifications: ['notifications'],
  shifts: ['shifts'],
  timeOff: ['timeOff'],
  employees: ['employees'],
  salaryGroups: ['salaryGroups'],
  bonuses: ['bonuses'],
  products: ['products'],
  messages: ['messages'],
  reports: ['reports'],
  payroll: ['payroll'],
  timecards: ['timecards'],
  assistant: ['assistant'],
} as const;

export type QueryRootName = keyof typeof queryRoots;

export const ALL_QUERY_ROOT_NAMES = Object.keys(queryRoots) as QueryRootName[];
