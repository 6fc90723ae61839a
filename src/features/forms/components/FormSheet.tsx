import { useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { Button, EqualColumns, Sheet, Text, type SheetProps } from '../../../ui';
import { DISCARD_WORDING } from '../useDiscardPrompt';
import { useFormSubmit, type FormSubmitOptions } from '../useFormSubmit';
import { SubmitButton, type SubmitButtonOptions } from './SubmitButton';

type FormSheetProps<Input extends FieldValues, Output, Result> = FormSubmitOptions<
  Input,
  Output,
  Result
> &
  SubmitButtonOptions &
  Omit<SheetProps, 'isOpen' | 'footer'>;

/**
 * A short form in a bottom sheet, open while mounted. It asks before discarding edits, and calls
 * `onClose` after saving unless `onSuccess` is given.
 */
export function FormSheet<Input extends FieldValues, Output, Result>({
  title,
  subtitle,
  onClose,
  children,
  form,
  onSubmit,
  onSuccess = () => onClose(),
  errorMessages,
  errorFields,
  ...buttonOptions
}: FormSheetProps<Input, Output, Result>) {
  const { isDirty } = useFormState({ control: form.control });
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);
  const submission = useFormSubmit({ form, onSubmit, onSuccess, errorMessages, errorFields });

  const requestClose = () => {
    if (submission.isSubmitting) {
      return;
    }
    if (isDirty) {
      setIsDiscardRequested(true);
    } else {
      onClose();
    }
  };

  // The prompt is not a dialog, because iOS cannot dismiss two stacked modals in one update.
  const footer = isDiscardRequested ? (
    <>
      <Text role="alert" aria-live="polite" variant="bodyStrong" align="center">
        {DISCARD_WORDING.title}
      </Text>
      <EqualColumns>
        <Button
          label={DISCARD_WORDING.cancelLabel}
          variant="secondary"
          onPress={() => setIsDiscardRequested(false)}
        />
        <Button label={DISCARD_WORDING.confirmLabel} variant="dangerFilled" onPress={onClose} />
      </EqualColumns>
    </>
  ) : (
    <SubmitButton {...buttonOptions} {...submission} />
  );

  return (
    <Sheet title={title} subtitle={subtitle} onClose={requestClose} footer={footer}>
      {children}
    </Sheet>
  );
}
