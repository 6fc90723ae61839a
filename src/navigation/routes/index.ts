import type { Role } from '../../core/api';
import type { StackRoute } from '../areaRoutes';
import { accountRoutes, type AccountParamList } from './account.routes';
import { approvalsRoutes, type ApprovalsParamList } from './approvals.routes';
import { assistantRoutes, type AssistantParamList } from './assistant.routes';
import { bonusesRoutes, type BonusesParamList } from './bonuses.routes';
import { catalogRoutes, type CatalogParamList } from './catalog.routes';
import { notificationsRoutes, type NotificationsParamList } from './notifications.routes';
import { payRoutes, type PayParamList } from './pay.routes';
import { payrollRoutes, type PayrollParamList } from './payroll.routes';
import { receiptsRoutes, type ReceiptsParamList } from './receipts.routes';
import { reportsRoutes, type ReportsParamList } from './reports.routes';
import { teamRoutes, type TeamParamList } from './team.routes';
import { timeOffRoutes, type TimeOffParamList } from './timeOff.routes';

export type AreaParamList = AccountParamList &
  ApprovalsParamList &
  AssistantParamList &
  BonusesParamList &
  CatalogParamList &
  NotificationsParamList &
  PayParamList &
  PayrollParamList &
  ReceiptsParamList &
  ReportsParamList &
  TeamParamList &
  TimeOffParamList;

const AREAS = [
  accountRoutes,
  approvalsRoutes,
  assistantRoutes,
  bonusesRoutes,
  catalogRoutes,
  notificationsRoutes,
  payRoutes,
  payrollRoutes,
  receiptsRoutes,
  reportsRoutes,
  teamRoutes,
  timeOffRoutes,
];

export function getStackRoutes(role: Role): Record<string, StackRoute> {
  return Object.assign({}, ...AREAS.flatMap(area => [area.shared, area[role]]));
}
