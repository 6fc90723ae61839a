import type { ReactElement } from 'react';

import { Card, Divider, KeyValueRow, Text } from '../../../ui';
import type { Report } from '../reports.service';
import { useValueFormatter } from '../useValueFormatter';

/** The whole range's figures, one a line, including those that the table has no room for. */
export function ReportTotals({ report }: { report: Report }): ReactElement {
  const formatValue = useValueFormatter();
  const columns = report.columns.filter(({ unit }) => unit !== 'text' && unit !== 'percent');

  return (
    <Card gap="sm">
      {columns.map(({ key, title, unit }) => (
        <KeyValueRow
          key={key}
          label={title}
          value={formatValue(report.totals[key], unit)}
          emphasis={key === report.headline.columnKey ? 'strong' : 'muted'}
        />
      ))}
      <Divider />
      <Text variant="caption">{report.note}</Text>
    </Card>
  );
}
