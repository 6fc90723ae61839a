import type { ReactElement } from 'react';

import { FormSheet, useZodForm } from '../../forms';
import { createCorrectionSchema, getCorrectionDefaults } from '../timecardForms.schema';
import type { Timecard } from '../timecards.service';
import { formatClockTimes, isOnTheClock } from '../timecardText';
import { TIMECARD_ERROR_MESSAGES, useCorrectTimecard } from '../useTimecards';
import { TimecardFields } from './TimecardFields';

interface CorrectTimecardSheetProps {
  timecard: Timecard;
  onSaved: (timecard: Timecard) => void;
  onClose: () => void;
}

export function CorrectTimecardSheet({
  timecard,
  onSaved,
  onClose,
}: CorrectTimecardSheetProps): ReactElement {
  const correction = useCorrectTimecard(timecard.id);
  const form = useZodForm(createCorrectionSchema(timecard), getCorrectionDefaults(timecard));

  return (
    <FormSheet
      title="Correct timecard"
      subtitle={`${timecard.person.name}\n${formatClockTimes(timecard.clockIn, timecard.clockOut)}`}
      form={form}
      submitLabel="Save correction"
      errorMessages={TIMECARD_ERROR_MESSAGES}
      onSubmit={({ date, startTime, endTime, reason }) =>
        correction.mutateAsync({ date, startTime, endTime: endTime || undefined, reason })
      }
      onSuccess={onSaved}
      onClose={onClose}
    >
      <TimecardFields
        control={form.control}
        clockOutPlaceholder={isOnTheClock(timecard) ? 'Still in' : undefined}
      />
    </FormSheet>
  );
}
