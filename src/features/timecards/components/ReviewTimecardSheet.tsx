import type { ReactElement } from 'react';

import { formatDuration } from '../../../core/format';
import { FormSheet, FormTextField, MAX_REASON_LENGTH, useZodForm } from '../../forms';
import { reviewFormSchema } from '../timecardForms.schema';
import type { ReviewAction, Timecard } from '../timecards.service';
import { TIMECARD_ERROR_MESSAGES, useReviewTimecard } from '../useTimecards';

const WORDING_BY_ACTION = {
  confirm: {
    title: 'Confirm these hours?',
    outcome: 'will be paid as recorded.',
    submitLabel: 'Confirm hours',
    placeholder: 'For example, worked the wedding',
  },
  delete: {
    title: 'Delete this timecard?',
    outcome: 'will no longer count toward pay. This can’t be undone.',
    submitLabel: 'Delete timecard',
    placeholder: 'For example, clocked in by mistake',
  },
} as const;

interface ReviewTimecardSheetProps {
  timecard: Timecard;
  action: ReviewAction;
  onSaved: (timecard: Timecard) => void;
  onClose: () => void;
}

export function ReviewTimecardSheet({
  timecard,
  action,
  onSaved,
  onClose,
}: ReviewTimecardSheetProps): ReactElement {
  const review = useReviewTimecard(timecard.id, action);
  const form = useZodForm(reviewFormSchema, { reason: '' });
  const { title, outcome, submitLabel, placeholder } = WORDING_BY_ACTION[action];

  return (
    <FormSheet
      title={title}
      subtitle={`${timecard.person.name}’s ${formatDuration(timecard.minutes)} ${outcome}`}
      form={form}
      isDestructive={action === 'delete'}
      submitLabel={submitLabel}
      errorMessages={TIMECARD_ERROR_MESSAGES}
      onSubmit={review.mutateAsync}
      onSuccess={onSaved}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder={placeholder}
        hint="The employee sees this."
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
