import type { ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { FormSelectField, FormSheet, useZodForm } from '../../forms';
import { addFormSchema } from '../timecardForms.schema';
import type { Timecard, TimecardList } from '../timecards.service';
import { usePersonOptions } from '../usePersonOptions';
import { TIMECARD_ERROR_MESSAGES, useAddTimecard } from '../useTimecards';
import { TimecardFields } from './TimecardFields';

interface AddTimecardSheetProps {
  list: TimecardList;
  userId: string | undefined;
  onSaved: (timecard: Timecard) => void;
  onClose: () => void;
}

export function AddTimecardSheet({
  list,
  userId = '',
  onSaved,
  onClose,
}: AddTimecardSheetProps): ReactElement {
  const { today } = useSession();
  const personOptions = usePersonOptions();
  const adding = useAddTimecard();
  const form = useZodForm(addFormSchema, {
    userId,
    date: list.nextDate === null ? today : list.endDate,
    startTime: '',
    endTime: '',
    reason: '',
  });

  return (
    <FormSheet
      title="Add timecard"
      subtitle="For hours that were worked but not clocked."
      form={form}
      submitLabel="Save timecard"
      errorMessages={TIMECARD_ERROR_MESSAGES}
      onSubmit={adding.mutateAsync}
      onSuccess={onSaved}
      onClose={onClose}
    >
      <FormSelectField
        control={form.control}
        name="userId"
        label="Person"
        options={personOptions}
      />
      <TimecardFields control={form.control} />
    </FormSheet>
  );
}
