import { useState, type ReactElement } from 'react';

import { QueryState, StackScreen, useRouteParams } from '../../features/common';
import { ReportContent } from '../../features/reports/components/ReportContent';
import { ReportRangeField } from '../../features/reports/components/ReportRangeField';
import { ShareCsvButton } from '../../features/reports/components/ShareCsvButton';
import { REPORT_OPTIONS } from '../../features/reports/reportOptions';
import type { ReportRange } from '../../features/reports/reports.service';
import { useReport } from '../../features/reports/useReport';
import { ChipGroup, SkeletonBlock, SkeletonRows } from '../../ui';

const ERROR_MESSAGES = { range_too_long: 'A report covers up to 5 years. Pick a shorter range.' };

const SKELETON = (
  <>
    <SkeletonBlock height={290} />
    <SkeletonRows count={4} leading="none" />
  </>
);

export function ReportsScreen(): ReactElement {
  const { type: initialType, startDate, endDate } = useRouteParams<'Reports'>() ?? {};
  const [type, setType] = useState(
    REPORT_OPTIONS.find(option => option.value === initialType)?.value ?? 'sales',
  );
  const [range, setRange] = useState<ReportRange>(
    startDate && endDate ? { startDate, endDate } : { preset: 'last7Days' },
  );
  const reportQuery = useReport(type, range);

  return (
    <StackScreen
      queries={[reportQuery]}
      action={<ShareCsvButton type={type} dates={reportQuery.data} />}
    >
      <ChipGroup label="Report" options={REPORT_OPTIONS} value={type} onChange={setType} />
      <ReportRangeField range={range} resolvedDates={reportQuery.data} onChange={setRange} />
      <QueryState query={reportQuery} skeleton={SKELETON} errorMessages={ERROR_MESSAGES}>
        {report => (
          <ReportContent key={`${type} ${report.startDate} ${report.endDate}`} report={report} />
        )}
      </QueryState>
    </StackScreen>
  );
}
