import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { addDays } from '../../../core/format';
import { useSession } from '../../../stores/session.store';
import { EqualColumns, Notice } from '../../../ui';
import { useFormatters } from '../../common';
import { FormDateField, FormTextField, FormTimeField, MAX_REASON_LENGTH } from '../../forms';
import type { TimecardFormValues } from '../timecardForms.schema';

interface TimecardFieldsProps {
  control: Control<TimecardFormValues, unknown, TimecardFormValues>;
  clockOutPlaceholder?: string;
}

export function TimecardFields({
  control,
  clockOutPlaceholder,
}: TimecardFieldsProps): ReactElement {
  const { today } = useSession();
  const { formatDate } = useFormatters();
  const [date, startTime, endTime] = useWatch({ control, name: ['date', 'startTime', 'endTime'] });
  const isOvernight = endTime !== '' && endTime < startTime;

  return (
    <>
      <FormDateField
        control={control}
        name="date"
        label="Day"
        maximumDate={today}
        deps={['endTime']}
      />
      <EqualColumns minColumnWidth={130}>
        <FormTimeField control={control} name="startTime" label="Clock-in" deps={['endTime']} />
        <FormTimeField
          control={control}
          name="endTime"
          label="Clock-out"
          placeholder={clockOutPlaceholder}
          initialTime={startTime || undefined}
        />
      </EqualColumns>
      {isOvernight && (
        <Notice
          icon="weather-night"
          message={`Overnight: ends on ${formatDate(addDays(date, 1), 'longWeekday')}`}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="For example, forgot to clock out"
        hint="The employee sees this."
        maxLength={MAX_REASON_LENGTH}
      />
    </>
  );
}
