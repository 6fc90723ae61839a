import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '../../core/queries';
import { reportKeys } from './reports.keys';
import { getReport, type Report, type ReportRange, type ReportType } from './reports.service';

export function useReport(type: ReportType, range: ReportRange): UseQueryResult<Report> {
  return useScreenQuery({
    queryKey: reportKeys.report(type, range),
    queryFn: () => getReport(type, range),
  });
}
