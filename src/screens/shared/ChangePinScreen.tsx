import type { ReactElement } from 'react';

import { changePinFormSchema } from '../../features/account/accountForms.schema';
import { ACCOUNT_ERROR_MESSAGES, useChangePin } from '../../features/account/useAccount';
import { FormPinField } from '../../features/auth/components/FormPinField';
import { FormScreen, useZodForm } from '../../features/forms';
import { Notice } from '../../ui';

export function ChangePinScreen(): ReactElement {
  const change = useChangePin();
  const form = useZodForm(changePinFormSchema, { oldPin: '', newPin: '', confirmedPin: '' });

  return (
    <FormScreen
      form={form}
      submitLabel="Save new PIN"
      offlineMessage="Reconnect to change your PIN"
      errorMessages={ACCOUNT_ERROR_MESSAGES}
      errorFields={{ wrong_pin: 'oldPin' }}
      onSubmit={({ oldPin, newPin }) => change.mutateAsync({ oldPin, newPin })}
    >
      <FormPinField
        secureTextEntry
        control={form.control}
        name="oldPin"
        label="Current PIN"
        onComplete={() => form.setFocus('newPin')}
      />
      <FormPinField
        secureTextEntry
        control={form.control}
        name="newPin"
        label="New PIN"
        hint="4 digits, other than 0000 or 1234."
        onComplete={() => form.setFocus('confirmedPin')}
      />
      <FormPinField
        secureTextEntry
        control={form.control}
        name="confirmedPin"
        label="Confirm new PIN"
      />
      <Notice message="Your new PIN also works at the register. Your other phones will be signed out." />
    </FormScreen>
  );
}
