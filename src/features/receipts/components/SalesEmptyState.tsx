import type { ReactElement } from 'react';

import { Button, EmptyState } from '../../../ui';
import { MIN_DATE } from '../salesFilters';
import type { SalesSearch } from '../useSalesSearch';

export function SalesEmptyState({ search }: { search: SalesSearch }): ReactElement {
  const { filters, receiptNumber, searchText } = search;

  if (receiptNumber !== undefined) {
    return (
      <EmptyState
        icon="magnify"
        title={`No receipt #${receiptNumber}`}
        message="Check the number, or search by the customer’s name."
      />
    );
  }
  if (filters.startDate !== MIN_DATE) {
    return (
      <EmptyState
        icon="receipt-text-outline"
        title="No sales found"
        message="There are none on these dates. Older sales may match."
        action={
          <Button
            label="Search all time"
            variant="secondary"
            onPress={() => search.updateFilters({ startDate: MIN_DATE, endDate: undefined })}
          />
        }
      />
    );
  }
  const isFiltered = Boolean(searchText.trim() || filters.employeeId || filters.status);
  return (
    <EmptyState
      icon="receipt-text-outline"
      title={isFiltered ? 'No sales found' : 'No sales yet'}
      message={
        isFiltered
          ? 'Try a shorter name, or change the filters.'
          : 'Sales appear here as soon as they’re rung at the register.'
      }
    />
  );
}
