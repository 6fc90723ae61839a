import type { ReactElement } from 'react';

import { Card, EmptyState } from '../../../ui';
import type { Report, ReportType } from '../reports.service';
import { ReportHeadlineCard } from './ReportHeadlineCard';
import { ReportTable } from './ReportTable';
import { ReportTotals } from './ReportTotals';

const NO_SALES_WORDING = {
  title: 'No sales on these dates',
  message: 'Pick other dates, or ring a sale at the register and it will appear here.',
};
const EMPTY_WORDING: Partial<Record<ReportType, typeof NO_SALES_WORDING>> = {
  'staff-hours': {
    title: 'No hours on these dates',
    message: 'Pick other dates. Hours appear when your team clocks in at the register.',
  },
  stock: {
    title: 'No retail products yet',
    message: 'Add retail products in the Catalog to follow their stock here.',
  },
};

function isEmpty({ rows, bucket, totals }: Report): boolean {
  return bucket === null ? rows.length === 0 : Object.values(totals).every(total => !Number(total));
}

export function ReportContent({ report }: { report: Report }): ReactElement {
  return (
    <>
      <ReportHeadlineCard report={report} />
      {isEmpty(report) ? (
        <Card>
          <EmptyState
            compact
            icon="chart-box-outline"
            {...(EMPTY_WORDING[report.type] ?? NO_SALES_WORDING)}
          />
        </Card>
      ) : (
        <>
          <ReportTotals report={report} />
          <ReportTable report={report} />
        </>
      )}
    </>
  );
}
