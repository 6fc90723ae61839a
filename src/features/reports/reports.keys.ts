import { queryRoots } from '../../core/queries';
import type { ReportRange, ReportType } from './reports.service';

export const reportKeys = {
  report: (type: ReportType, range: ReportRange) => [...queryRoots.reports, type, range] as const,
};
