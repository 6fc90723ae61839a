import { formatDuration, formatInteger, formatPercent } from '../../core/format';
import { useFormatters } from '../common';
import type { ReportUnit } from './reports.service';

export type ValueFormatter = (value: string, unit: ReportUnit) => string;

export function useValueFormatter(): ValueFormatter {
  const { formatMoney } = useFormatters();

  return (value, unit) => {
    switch (unit) {
      case 'money':
        return formatMoney(value);
      case 'count':
        return formatInteger(Number(value));
      case 'minutes':
        return formatDuration(Number(value));
      case 'percent':
        return formatPercent(value);
      case 'text':
        return value;
    }
  };
}
