import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../ui';
import { FormTextField, SubmitButton, useFormSubmit, useZodForm } from '../../forms';
import { useDiscardPrompt } from '../../forms/useDiscardPrompt';
import { MAX_MESSAGE_LENGTH, messageFormSchema } from '../messageForm.schema';
import { useSendMessage } from '../useMessages';

const EMPTY_VALUES = { text: '' };

export function MessageComposer(): ReactElement {
  const form = useZodForm(messageFormSchema, EMPTY_VALUES);
  const discardDialogProps = useDiscardPrompt(form);
  const submission = useFormSubmit({
    form,
    onSubmit: useSendMessage().mutateAsync,
    onSuccess: () => form.reset(EMPTY_VALUES),
  });

  return (
    <>
      <FormTextField
        multiline
        hasCounter
        control={form.control}
        name="text"
        label="Message"
        placeholder="What should everyone know?"
        hint="Everyone on the team gets it in their notifications."
        maxLength={MAX_MESSAGE_LENGTH}
      />
      <SubmitButton
        {...submission}
        submitLabel="Send to team"
        offlineMessage="Reconnect to send a message"
      />
      <ConfirmDialog {...discardDialogProps} />
    </>
  );
}
