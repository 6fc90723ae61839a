import { useState } from 'react';

import { addDays } from '../../core/format';
import type { PagedQuery } from '../../core/queries';
import { useIsOnline } from '../../stores/connectivity.store';
import { useSession } from '../../stores/session.store';
import { useDebouncedValue } from '../common';
import type { DateRange } from '../forms';
import type { ReceiptSummary } from './receipts.types';
import { DEFAULT_DAY_COUNT, parseReceiptNumber, type SalesFilters } from './salesFilters';
import { useReceipts } from './useReceipts';

export interface SalesSearch {
  query: PagedQuery<ReceiptSummary>;
  searchText: string;
  setSearchText: (text: string) => void;
  /** A number names one receipt, so its search ignores `filters`. */
  receiptNumber: number | undefined;
  filters: SalesFilters & DateRange;
  updateFilters: (changes: SalesFilters) => void;
}

export function useSalesSearch(initialFilters: SalesFilters = {}): SalesSearch {
  const { today } = useSession();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [chosenFilters, setChosenFilters] = useState(initialFilters);

  const debouncedText = useDebouncedValue(searchText.trim());
  const receiptNumber = parseReceiptNumber(debouncedText);
  const filters = {
    ...chosenFilters,
    startDate: chosenFilters.startDate ?? addDays(today, 1 - DEFAULT_DAY_COUNT),
    endDate: chosenFilters.endDate ?? today,
  };
  const query = useReceipts(
    receiptNumber === undefined
      ? { ...filters, customer: debouncedText || undefined }
      : { number: receiptNumber },
    // Offline, the previous search's items would pass for the result of this one.
    { keepsPreviousItems: isOnline },
  );

  return {
    query,
    searchText,
    setSearchText,
    receiptNumber,
    filters,
    updateFilters: changes => setChosenFilters({ ...chosenFilters, ...changes }),
  };
}
