import { formatScaledInteger, groupThousands, parseScaledInteger } from './decimal';

/** `1234` gives `1,234`. */
export function formatInteger(value: number): string {
  return groupThousands(String(value));
}

/** `1 receipt`, `1,204 receipts` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** `'25.00'` gives `25%` and `'8.875'` gives `8.875%`. */
export function formatPercent(percent: string, maxDigitCount = 3): string {
  const rounded = formatScaledInteger(parseScaledInteger(percent, maxDigitCount), maxDigitCount);
  const trimmed = rounded.includes('.') ? rounded.replace(/\.?0+$/, '') : rounded;
  return `${groupThousands(trimmed)}%`;
}

/** `31h 30m`, `8h`, `45m`, `0h` */
export function formatDuration(totalMinutes: number): string {
  const hours = formatInteger(Math.floor(totalMinutes / 60));
  const minutes = totalMinutes % 60;
  if (minutes === 0) {
    return `${hours}h`;
  }
  return totalMinutes < 60 ? `${minutes}m` : `${hours}h ${minutes}m`;
}
