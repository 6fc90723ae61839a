import type { ReactElement } from 'react';

import { profileFormSchema } from '../../features/account/accountForms.schema';
import { useUpdateProfile } from '../../features/account/useAccount';
import { FormScreen, FormTextField, useZodForm } from '../../features/forms';
import { useSession } from '../../stores/session.store';
import { Notice } from '../../ui';

export function ProfileScreen(): ReactElement {
  const { user } = useSession();
  const update = useUpdateProfile();
  const form = useZodForm(profileFormSchema, {
    name: user.name,
    phone: user.phone ?? '',
    address: user.address ?? '',
    alertEmail: user.alertEmail ?? '',
  });

  return (
    <FormScreen form={form} submitLabel="Save changes" onSubmit={update.mutateAsync}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        onNext={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="tel"
        onNext={() => form.setFocus('address')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="address"
        label="Address (optional)"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      {user.role === 'manager' && (
        <FormTextField
          control={form.control}
          name="alertEmail"
          label="Alert email (optional)"
          hint="We email you here when a sale is waiting for your approval."
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
        />
      )}
      <Notice
        icon="shield-account-outline"
        message="Only you and your store’s managers can see your phone and address."
      />
    </FormScreen>
  );
}
