import { useState, type ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { Chip, ChipRow, OptionSheet, SearchField, Stack, Text } from '../../../ui';
import { PersonAvatar, useFormatters } from '../../common';
import { DateRangeSheet } from '../../forms';
import { useEmployees } from '../../team/useEmployees';
import { STATUS_PILLS } from '../receiptLabels';
import type { ReceiptStatus } from '../receipts.types';
import { listDatePresets } from '../salesFilters';
import type { SalesSearch } from '../useSalesSearch';

const MAX_SEARCH_LENGTH = 80;
const STATUSES: ReceiptStatus[] = ['completed', 'voided', 'pendingApproval', 'declined', 'open'];
const STATUS_OPTIONS = [
  { value: '' as const, label: 'Any status' },
  ...STATUSES.map(status => ({ value: status, label: STATUS_PILLS[status].label })),
];

export function SalesFilterBar({ search }: { search: SalesSearch }): ReactElement {
  const { filters, updateFilters } = search;
  const { formatDateRange } = useFormatters();
  const presets = listDatePresets(useSession().today);
  const { data: employees = [] } = useEmployees();
  const [openSheet, setOpenSheet] = useState<'dates' | 'employee' | 'status' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const selectedPreset = presets.find(
    preset => preset.startDate === filters.startDate && preset.endDate === filters.endDate,
  );
  const datesLabel = selectedPreset?.label ?? formatDateRange(filters.startDate, filters.endDate);
  const employeeName = employees.find(employee => employee.id === filters.employeeId)?.name;
  const statusLabel = filters.status && STATUS_PILLS[filters.status].label;

  return (
    <Stack gap="sm">
      <SearchField
        label="Receipt number or customer"
        placeholder="Number or customer"
        maxLength={MAX_SEARCH_LENGTH}
        value={search.searchText}
        onChangeText={search.setSearchText}
      />
      {search.receiptNumber === undefined ? (
        <ChipRow>
          <Chip
            isSelected
            label={datesLabel}
            aria-label={`Dates, ${datesLabel}`}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('dates')}
          />
          <Chip
            isSelected={filters.employeeId !== undefined}
            label={employeeName ?? 'Employee'}
            aria-label={`Employee, ${employeeName ?? 'everyone'}`}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('employee')}
          />
          <Chip
            isSelected={filters.status !== undefined}
            label={statusLabel ?? 'Status'}
            aria-label={`Status, ${statusLabel ?? 'any'}`}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('status')}
          />
        </ChipRow>
      ) : (
        <Text variant="caption">Searching all dates and staff</Text>
      )}

      {openSheet === 'dates' && (
        <DateRangeSheet
          presets={presets}
          selectedPreset={selectedPreset}
          value={filters}
          onSelectPreset={({ startDate, endDate }) => updateFilters({ startDate, endDate })}
          onSelectRange={updateFilters}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'employee' && (
        <OptionSheet
          title="Employee"
          options={[
            { value: '', label: 'Everyone' },
            ...employees.map(employee => ({
              value: employee.id,
              label: employee.name,
              leading: <PersonAvatar person={employee} />,
            })),
          ]}
          value={filters.employeeId ?? ''}
          onChange={employeeId => updateFilters({ employeeId: employeeId || undefined })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'status' && (
        <OptionSheet
          title="Status"
          options={STATUS_OPTIONS}
          value={filters.status ?? ''}
          onChange={status => updateFilters({ status: status || undefined })}
          onClose={closeSheet}
        />
      )}
    </Stack>
  );
}
