import { formatPercent, isZero } from '../../core/format';
import { useFormatters } from '../common';

const PERCENT_DIGIT_COUNT = 4;

type Rate = { hourlyRate: string; commissionPct: string };

/** Returns a function that gives `$18/h + 25%`, `$17/h` or `40% commission`. */
export function useRateFormatter(): (rate: Rate) => string {
  const { formatShortMoney } = useFormatters();

  return ({ hourlyRate, commissionPct }) => {
    const hourlyText = `${formatShortMoney(hourlyRate)}/h`;
    const percentText = formatPercent(commissionPct, PERCENT_DIGIT_COUNT);
    if (isZero(commissionPct)) {
      return hourlyText;
    }
    return isZero(hourlyRate) ? `${percentText} commission` : `${hourlyText} + ${percentText}`;
  };
}
