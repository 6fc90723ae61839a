import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage, type ErrorMessages } from '../../core/errors';

export type ServerErrorOptions<Input extends FieldValues> = {
  /** The feature's wording for each error `code`. */
  errorMessages?: ErrorMessages;
  /** Maps an error `code` to the field that shows its message. */
  errorFields?: Partial<Record<string, FieldPath<Input>>>;
};

/** Sets `error` on the fields that it names. Returns the message for the form as a whole, if any. */
export function applyServerError<Input extends FieldValues>(
  form: Pick<UseFormReturn<Input>, 'getValues' | 'setError'>,
  error: unknown,
  { errorMessages = {}, errorFields = {} }: ServerErrorOptions<Input>,
): string | undefined {
  const message = getErrorMessage(error, errorMessages);
  if (!(error instanceof ApiError)) {
    return message;
  }

  const mappedField = errorFields[error.code];
  if (mappedField) {
    form.setError(mappedField, { type: 'server', message }, { shouldFocus: true });
    return undefined;
  }
  if (error.code in errorMessages) {
    return message;
  }

  const isInputPath = (path: string): path is FieldPath<Input> =>
    ['string', 'number', 'boolean'].includes(typeof get(form.getValues(), path));
  const unmatchedMessages: string[] = [];
  let shouldFocus = true;
  for (const [path, fieldMessage] of Object.entries(error.fields)) {
    if (isInputPath(path)) {
      form.setError(path, { type: 'server', message: fieldMessage }, { shouldFocus });
      shouldFocus = false;
    } else {
      unmatchedMessages.push(fieldMessage);
    }
  }
  return [message, ...unmatchedMessages].join('\n');
}
