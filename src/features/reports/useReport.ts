import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { reportKeys } from './reports.keys';
import { getReport, type Report, type ReportRange, type ReportType } from './reports.service';

export function useReport(type: ReportType, range: ReportRange): UseQueryResult<Report> {
  return useQuery({
    queryKey: reportKeys.report(type, range),
    queryFn: () => getReport(type, range),
  });
}
