import type { ReactElement } from 'react';

import { useServices } from '../../core/services';
import { deletionFormSchema } from '../../features/account/accountForms.schema';
import { DeletionSummary } from '../../features/account/components/DeletionSummary';
import { ACCOUNT_ERROR_MESSAGES, useDeleteAccount } from '../../features/account/useAccount';
import { endDeletedAccountSession } from '../../features/auth/session';
import { FormScreen, FormTextField, useZodForm } from '../../features/forms';

export function DeleteAccountScreen(): ReactElement {
  const services = useServices();
  const deletion = useDeleteAccount();
  const form = useZodForm(deletionFormSchema, { confirmation: '' });

  return (
    <FormScreen
      isDestructive
      form={form}
      submitLabel="Delete my account"
      offlineMessage="Reconnect to delete your account"
      errorMessages={ACCOUNT_ERROR_MESSAGES}
      onSubmit={() => deletion.mutateAsync()}
      onSuccess={() => endDeletedAccountSession(services)}
    >
      <DeletionSummary />
      <FormTextField
        control={form.control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
