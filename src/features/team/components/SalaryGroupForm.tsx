import { useState, type ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { EqualColumns, Notice } from '../../../ui';
import type { ScreenQuery } from '../../common';
import {
  FormAmountField,
  FormDateField,
  FormPercentField,
  FormScreen,
  FormTextField,
  useZodForm,
} from '../../forms';
import {
  createSalaryGroupFormSchema,
  getSalaryGroupChanges,
  getSalaryGroupFormValues,
  type SalaryGroupFormValues,
} from '../salaryGroupForm.schema';
import type { SalaryGroup } from '../team.service';
import { useCreateSalaryGroup, useUpdateSalaryGroup } from '../useSalaryGroups';
import { BackdatedChangeNotice } from './BackdatedChangeNotice';
import { RateHistory } from './RateHistory';

const MIN_FIELD_WIDTH = 130;

interface SalaryGroupFormProps {
  /** Undefined for a new group. */
  group: SalaryGroup | undefined;
  queries: ScreenQuery[];
}

export function SalaryGroupForm({ group, queries }: SalaryGroupFormProps): ReactElement {
  const { store, today } = useSession();
  const [initialValues] = useState(() => getSalaryGroupFormValues(group, today));
  const form = useZodForm(createSalaryGroupFormSchema(store.currencyDigits), initialValues);
  const creation = useCreateSalaryGroup();
  const update = useUpdateSalaryGroup(group?.id ?? '', 'Changes saved');

  function saveGroup(values: SalaryGroupFormValues): Promise<SalaryGroup> {
    const { name, hourlyRate, commissionPct } = values;
    return group
      ? update.mutateAsync(getSalaryGroupChanges(initialValues, values))
      : creation.mutateAsync({ name, hourlyRate, commissionPct });
  }

  return (
    <FormScreen
      form={form}
      queries={queries}
      title={group ? undefined : 'New salary group'}
      submitLabel={group ? 'Save changes' : 'Add group'}
      onSubmit={saveGroup}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Group name"
        placeholder="Such as Senior stylist"
        onNext={() => form.setFocus('hourlyRate')}
      />
      <EqualColumns minColumnWidth={MIN_FIELD_WIDTH}>
        <FormAmountField
          control={form.control}
          name="hourlyRate"
          label="Hourly rate"
          onNext={() => form.setFocus('commissionPct')}
        />
        <FormPercentField control={form.control} name="commissionPct" label="Commission" />
      </EqualColumns>
      {group ? (
        <>
          <FormDateField
            control={form.control}
            name="effectiveDate"
            label="Applies from"
            hint="New rates start on this day for everyone in the group. Pay for earlier days stays as it is."
          />
          <BackdatedChangeNotice effectiveDate={form.watch('effectiveDate')} />
          <RateHistory group={group} />
        </>
      ) : (
        <Notice message="Commission is a share of commissionable sales, after discounts and before tax. Choose who is in this group on each person’s page under Team." />
      )}
    </FormScreen>
  );
}
