import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { ErrorMessages } from '../../core/errors';
import { addDays } from '../../core/format';
import { useRouteParams } from '../../features/common';
import {
  FormDateField,
  FormScreen,
  FormSegmentedField,
  FormTextField,
  FormTimeField,
  MAX_REASON_LENGTH,
  useZodForm,
} from '../../features/forms';
import { ShiftOverlapNotice } from '../../features/timeOff/components/ShiftOverlapNotice';
import { createTimeOffFormSchema } from '../../features/timeOff/timeOffForm.schema';
import { useRequestTimeOff } from '../../features/timeOff/useTimeOff';
import { useSession } from '../../stores/session.store';
import { EqualColumns } from '../../ui';

const TYPE_OPTIONS = [
  { value: 'fullDay', label: 'Full day' },
  { value: 'hours', label: 'Some hours' },
];

// The server's message names the other request.
const ERROR_MESSAGES: ErrorMessages = { time_off_overlap: error => error.body.message };

export function TimeOffFormScreen(): ReactElement {
  const { today } = useSession();
  const params = useRouteParams<'TimeOffForm'>();
  const request = useRequestTimeOff();
  const form = useZodForm(createTimeOffFormSchema(today), {
    type: 'fullDay',
    date: params.date ?? addDays(today, 1),
    startTime: '',
    endTime: '',
    reason: '',
  });
  const { control } = form;
  const [type, date, startTime, endTime] = useWatch({
    control,
    name: ['type', 'date', 'startTime', 'endTime'],
  });

  return (
    <FormScreen
      form={form}
      submitLabel="Send request"
      offlineMessage="Reconnect to send a request"
      errorMessages={ERROR_MESSAGES}
      onSubmit={request.mutateAsync}
    >
      <FormSegmentedField
        control={control}
        name="type"
        label="Type"
        isLabelHidden
        options={TYPE_OPTIONS}
      />
      <FormDateField control={control} name="date" label="Date" minimumDate={today} />
      {type === 'hours' && (
        <EqualColumns minColumnWidth={130}>
          <FormTimeField
            control={control}
            name="startTime"
            label="From"
            placeholder="Start"
            deps={endTime ? ['endTime'] : []}
          />
          <FormTimeField
            control={control}
            name="endTime"
            label="Until"
            placeholder="End"
            initialTime={startTime || undefined}
          />
        </EqualColumns>
      )}
      <ShiftOverlapNotice type={type} date={date} startTime={startTime} endTime={endTime} />
      <FormTextField
        control={control}
        name="reason"
        label="Reason (optional)"
        multiline
        hasCounter
        maxLength={MAX_REASON_LENGTH}
      />
    </FormScreen>
  );
}
