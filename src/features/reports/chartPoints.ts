import { parseWallClock } from '../../core/format';
import type { Report, ReportRow } from './reports.service';
import type { ValueFormatter } from './useValueFormatter';

const MAX_WEEKDAY_LABEL_COUNT = 7;

export interface ChartPoint {
  label: string;
  axisLabel: string;
  /** For geometry only. Text shows `formattedValue`, which is exact. */
  value: number;
  formattedValue: string;
  /** The row's other columns. */
  details: { title: string; formattedValue: string }[];
}

function formatAxisLabel({ bucket, rows }: Report, { startDate, label }: ReportRow): string {
  if (startDate === null) {
    return label;
  }
  if (bucket === 'month') {
    return parseWallClock(startDate).format(rows.length > 12 ? 'MMM [’]YY' : 'MMM');
  }
  const isSingleWeek = bucket === 'day' && rows.length <= MAX_WEEKDAY_LABEL_COUNT;
  return parseWallClock(startDate).format(isSingleWeek ? 'ddd' : 'MMM D');
}

/** Returns the headline's column, a point for each row. */
export function listChartPoints(report: Report, formatValue: ValueFormatter): ChartPoint[] {
  const { columnKey, unit } = report.headline;
  const detailColumns = report.columns.filter(column => column.key !== columnKey);

  return report.rows.map(row => ({
    label: row.label,
    axisLabel: formatAxisLabel(report, row),
    value: Number(row.values[columnKey]),
    formattedValue: formatValue(row.values[columnKey], unit),
    details: detailColumns
      .filter(column => row.values[column.key] !== '')
      .map(column => ({
        title: column.title,
        formattedValue: formatValue(row.values[column.key], column.unit),
      })),
  }));
}

export function sortByValue(points: readonly ChartPoint[]): ChartPoint[] {
  return [...points].sort((first, second) => second.value - first.value);
}

export function describePoint({ label, formattedValue }: ChartPoint): string {
  return `${label} · ${formattedValue}`;
}
