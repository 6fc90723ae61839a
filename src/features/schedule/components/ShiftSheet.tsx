import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { ErrorMessages } from '../../../core/errors';
import { Button, EqualColumns, Notice } from '../../../ui';
import { useFormatters } from '../../common';
import {
  FormDateField,
  FormSelectField,
  FormSheet,
  FormTextField,
  FormTimeField,
  useZodForm,
} from '../../forms';
import type { Shift, ShiftSuggestion, Week, WeekRow } from '../schedule.service';
import { describeTimeOff, endsOnNextDay } from '../scheduleText';
import { getShiftFormDefaults, MAX_NOTE_LENGTH, shiftFormSchema } from '../shiftForm.schema';
import { useSaveShift } from '../useScheduleMutations';
import { DeleteShiftControl } from './DeleteShiftControl';
import { RecentTimes } from './RecentTimes';

// The server's message names the other shift in the store's time.
const ERROR_MESSAGES: ErrorMessages = { shift_overlap: error => error.body.message };

export interface ShiftSelection {
  row: WeekRow;
  date: string;
  /** Undefined to add a shift. */
  shift?: Shift;
}

interface ShiftSheetProps {
  week: Week;
  selection: ShiftSelection;
  onClose: () => void;
}

export function ShiftSheet({ week, selection, onClose }: ShiftSheetProps): ReactElement {
  const { formatDate } = useFormatters();
  const [shift, setShift] = useState(selection.shift);
  const save = useSaveShift(shift?.id);
  const form = useZodForm(
    shiftFormSchema,
    getShiftFormDefaults(selection.row, selection.date, selection.shift),
  );
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const [userId, date, startTime, endTime] = useWatch({
    control,
    name: ['userId', 'date', 'startTime', 'endTime'],
  });
  const row = week.rows.find(({ person }) => person.id === userId) ?? selection.row;
  const isOvernight = startTime !== '' && endTime !== '' && endsOnNextDay({ startTime, endTime });

  function applySuggestion(suggestion: ShiftSuggestion): void {
    form.setValue('startTime', suggestion.startTime, { shouldDirty: true, shouldValidate: true });
    form.setValue('endTime', suggestion.endTime, { shouldDirty: true, shouldValidate: true });
    if (!shift && !dirtyFields.note) {
      form.setValue('note', suggestion.note ?? '');
    }
  }

  function startSplitShift(): void {
    setShift(undefined);
    form.reset(getShiftFormDefaults(row, date));
  }

  return (
    <FormSheet
      title={shift ? 'Edit shift' : 'Add shift'}
      subtitle={`${row.person.name} · ${formatDate(date, 'weekday')}`}
      form={form}
      submitLabel="Save shift"
      errorMessages={ERROR_MESSAGES}
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      {row.timeOff
        .filter(timeOff => timeOff.date === date)
        .map(timeOff => (
          <Notice key={timeOff.id} tone="warning" message={describeTimeOff(timeOff)} />
        ))}
      <RecentTimes
        suggestions={row.suggestions}
        startTime={startTime}
        endTime={endTime}
        onSelect={applySuggestion}
      />
      <EqualColumns minColumnWidth={130}>
        <FormTimeField control={control} name="startTime" label="From" placeholder="Start" />
        <FormTimeField
          control={control}
          name="endTime"
          label="Until"
          placeholder="End"
          initialTime={startTime || undefined}
          hint={isOvernight ? 'Ends the next day' : undefined}
        />
      </EqualColumns>
      {isOvernight && startTime === endTime && (
        <Notice tone="warning" message="From and Until are the same, so this is a 24-hour shift" />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Role note (optional)"
        placeholder="Front desk, color bar…"
        maxLength={MAX_NOTE_LENGTH}
      />
      {shift && (
        <EqualColumns minColumnWidth={130}>
          <FormDateField control={control} name="date" label="Day" dateStyle="short" />
          <FormSelectField
            control={control}
            name="userId"
            label="Person"
            options={week.rows
              .filter(({ active, person }) => active || person.id === shift.userId)
              .map(({ person }) => ({ value: person.id, label: person.name }))}
          />
        </EqualColumns>
      )}
      {week.published && (
        <Notice icon="bell-outline" message="This week is published, so changes go out at once" />
      )}
      {shift && (
        <>
          <Button
            label="Add another shift this day"
            variant="secondary"
            size="small"
            icon="plus"
            disabled={isDirty || !row.active}
            onPress={startSplitShift}
          />
          <DeleteShiftControl shiftId={shift.id} onDeleted={onClose} />
        </>
      )}
    </FormSheet>
  );
}
