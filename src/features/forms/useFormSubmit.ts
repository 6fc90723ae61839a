import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { applyServerError, type ServerErrorOptions } from './serverErrors';

export type FormSubmitOptions<
  Input extends FieldValues,
  Output,
  Result,
> = ServerErrorOptions<Input> & {
  form: UseFormReturn<Input, unknown, Output>;
  /** Sends the valid values and rejects on failure, e.g. a mutation's `mutateAsync`. */
  onSubmit: (values: Output) => Promise<Result>;
  /** Runs once the form is no longer dirty, so it can navigate without the discard prompt. */
  onSuccess?: (result: Result) => void;
};

export type FormSubmission = {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  errorMessage: string | undefined;
};

/** Validates and sends a form, one request at a time. After a failure the input is kept. */
export function useFormSubmit<Input extends FieldValues, Output, Result>({
  form,
  onSubmit,
  onSuccess,
  ...errorOptions
}: FormSubmitOptions<Input, Output, Result>): FormSubmission {
  // A second press can arrive before the render that disables the button.
  const isInFlightRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendValues(values: Output) {
    Keyboard.dismiss();
    setIsSubmitting(true);
    let result: Result;
    try {
      result = await onSubmit(values);
    } catch (error) {
      setErrorMessage(applyServerError(form, error, errorOptions));
      return;
    } finally {
      setIsSubmitting(false);
    }
    form.reset(form.getValues(), { keepValues: true });
    onSuccess?.(result);
  }

  async function submitForm() {
    if (isInFlightRef.current) {
      return;
    }
    isInFlightRef.current = true;
    setErrorMessage(undefined);
    try {
      await form.handleSubmit(sendValues)();
    } finally {
      isInFlightRef.current = false;
    }
  }

  return { submitForm, isSubmitting, errorMessage };
}
