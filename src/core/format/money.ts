import { formatScaledInteger, groupThousands, parseScaledInteger } from './decimal';

const MINUS_SIGN = '−';

const prefixesByCurrency: Record<string, string> = {};

/** The currency fields of a store. */
export interface CurrencySettings {
  currency: string;
  currencyDigits: number;
}

export interface MoneyFormatter {
  currencySymbol: string;
  /** `$1,353.50`, `−$12.00` */
  formatMoney: (amount: string) => string;
  /** `+$53.50`, `−$12.00`, `$0.00` */
  formatSignedMoney: (amount: string) => string;
  /** Rounds to whole units: `$1,354`. */
  formatWholeMoney: (amount: string) => string;
  /** Omits a zero fraction and never rounds one away: `$150`, `$17.50`. */
  formatShortMoney: (amount: string) => string;
}

// Hermes on iOS lacks `formatToParts`, so the symbol is what remains of a formatted zero.
// Creating a `NumberFormat` is slow on Hermes, and every list row creates a formatter.
function getCurrencyPrefix(currency: string): string {
  prefixesByCurrency[currency] ??= new Intl.NumberFormat('en-US', { style: 'currency', currency })
    .format(0)
    .replace(/0(\.0+)?/, '');
  return prefixesByCurrency[currency];
}

/** Amounts are the API's decimal strings and never pass through a float. */
export function createMoneyFormatter({
  currency,
  currencyDigits,
}: CurrencySettings): MoneyFormatter {
  const prefix = getCurrencyPrefix(currency);

  function formatAmount(amount: string, digitCount: number, positiveSign = ''): string {
    const value = parseScaledInteger(amount, digitCount);
    const text =
      prefix + groupThousands(formatScaledInteger(value < 0n ? -value : value, digitCount));
    if (value === 0n) {
      return text;
    }
    return (value < 0n ? MINUS_SIGN : positiveSign) + text;
  }

  return {
    currencySymbol: prefix.trim(),
    formatMoney: amount => formatAmount(amount, currencyDigits),
    formatSignedMoney: amount => formatAmount(amount, currencyDigits, '+'),
    formatWholeMoney: amount => formatAmount(amount, 0),
    formatShortMoney: amount => formatAmount(amount, currencyDigits).replace(/\.0+$/, ''),
  };
}
