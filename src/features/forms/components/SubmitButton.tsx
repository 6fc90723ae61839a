import { Notice } from '../../../ui';
import { WriteButton } from '../../common';
import type { FormSubmission } from '../useFormSubmit';

export type SubmitButtonOptions = {
  submitLabel: string;
  offlineMessage?: string;
  isDestructive?: boolean;
  /** Prefer a validation error, which tells the user what is missing. */
  isSubmitDisabled?: boolean;
};

/** A form's write button, under the error of its last submission. */
export function SubmitButton({
  submitLabel,
  offlineMessage = 'Reconnect to save',
  isDestructive = false,
  isSubmitDisabled,
  submitForm,
  isSubmitting,
  errorMessage,
}: SubmitButtonOptions & FormSubmission) {
  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <WriteButton
        label={submitLabel}
        variant={isDestructive ? 'dangerFilled' : 'primary'}
        offlineMessage={offlineMessage}
        disabled={isSubmitDisabled}
        loading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
