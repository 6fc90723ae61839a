import { useState, type ReactElement } from 'react';

import { formatInteger } from '../../../core/format';
import { Button, DataTable, SectionHeader } from '../../../ui';
import type { Report, ReportRow } from '../reports.service';
import { useValueFormatter } from '../useValueFormatter';

const PAGE_ROW_COUNT = 40;

export function ReportTable({ report }: { report: Report }): ReactElement {
  const formatValue = useValueFormatter();
  const [hasAllColumns, setHasAllColumns] = useState(false);
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);

  const columns = report.columns.filter(column => hasAllColumns || column.isPrimary);
  const rows = report.bucket === null ? report.rows : [...report.rows].reverse();
  const hiddenRowCount = rows.length - visibleRowCount;
  const title = `By ${report.labelTitle.toLowerCase()}`;

  function formatCells(values: ReportRow['values']): string[] {
    return columns.map(({ key, unit }) => formatValue(values[key], unit));
  }

  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label: hasAllColumns ? 'Fewer columns' : 'All columns',
          onPress: () => setHasAllColumns(!hasAllColumns),
        }}
      />
      <DataTable
        label={title}
        columns={[
          { title: report.labelTitle },
          ...columns.map(column => ({ title: column.title })),
        ]}
        rows={rows.slice(0, visibleRowCount).map(row => [row.label, ...formatCells(row.values)])}
        totals={['Total', ...formatCells(report.totals)]}
      />
      {hiddenRowCount > 0 && (
        <Button
          variant="secondary"
          label={`Show more (${formatInteger(hiddenRowCount)} left)`}
          onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
