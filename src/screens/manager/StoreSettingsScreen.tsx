import type { ReactElement } from 'react';

import {
  formatPercentInput,
  FormPercentField,
  FormScreen,
  FormTextField,
  useZodForm,
} from '../../features/forms';
import { RegisterHelp } from '../../features/store/components/RegisterHelp';
import { StoreDetails } from '../../features/store/components/StoreDetails';
import { storeFormSchema } from '../../features/store/storeForm.schema';
import { useUpdateStore } from '../../features/store/useUpdateStore';
import { useSession } from '../../stores/session.store';

export function StoreSettingsScreen(): ReactElement {
  const { store } = useSession();
  const update = useUpdateStore();
  const form = useZodForm(storeFormSchema, {
    name: store.name,
    taxRate: formatPercentInput(store.taxRate),
  });

  return (
    <FormScreen form={form} submitLabel="Save changes" onSubmit={update.mutateAsync}>
      <FormTextField
        control={form.control}
        name="name"
        label="Store name"
        hint="Shown in the app and on emailed receipts."
        autoCapitalize="words"
        onNext={() => form.setFocus('taxRate')}
      />
      <FormPercentField
        control={form.control}
        name="taxRate"
        label="Tax rate"
        hint="Applies to new sales. Past receipts keep their rate."
      />
      <RegisterHelp />
      <StoreDetails store={store} />
    </FormScreen>
  );
}
