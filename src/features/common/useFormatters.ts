import { useMemo } from 'react';

import {
  createDateFormatter,
  createMoneyFormatter,
  type DateFormatter,
  type MoneyFormatter,
} from '../../core/format';
import { useSession } from '../../stores/session.store';

export type Formatters = MoneyFormatter & DateFormatter;

/** Returns the formatters that depend on the store's currency or current date. */
export function useFormatters(): Formatters {
  const { store, today } = useSession();
  const { currency, currencyDigits } = store;

  return useMemo(
    () => ({
      ...createMoneyFormatter({ currency, currencyDigits }),
      ...createDateFormatter(today),
    }),
    [currency, currencyDigits, today],
  );
}
