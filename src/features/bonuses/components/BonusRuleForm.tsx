import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { useSession } from '../../../stores/session.store';
import { EqualColumns, Notice } from '../../../ui';
import { useFormatters, type ScreenQuery } from '../../common';
import {
  FormAmountField,
  FormDateField,
  FormIntegerField,
  FormScreen,
  FormSegmentedField,
  FormTextField,
  useZodForm,
} from '../../forms';
import type { BonusMetric, BonusRule } from '../bonuses.service';
import { createBonusRuleSchema, getBonusRuleFormValues } from '../bonusRuleForm.schema';
import { RULE_ERROR_MESSAGES, useSaveRule } from '../useBonusRules';
import { SalaryGroupsField } from './SalaryGroupsField';

const METRIC_OPTIONS = [
  { value: 'sales', label: 'All sales' },
  { value: 'productSales', label: 'Retail' },
  { value: 'serviceCount', label: 'Services' },
];

const METRIC_HINTS: Record<BonusMetric, string> = {
  sales: 'Services and retail, after discounts and before tax.',
  productSales: 'Retail products only, after discounts and before tax.',
  serviceCount: 'The number of services sold, whatever their price.',
};

interface BonusRuleFormProps {
  /** Undefined creates a rule. */
  rule?: BonusRule;
  queries?: ScreenQuery[];
}

export function BonusRuleForm({ rule, queries }: BonusRuleFormProps): ReactElement {
  const { store, today } = useSession();
  const { formatDate } = useFormatters();
  const save = useSaveRule(rule?.id);
  const form = useZodForm(
    createBonusRuleSchema(store.currencyDigits),
    getBonusRuleFormValues(rule, today),
  );
  const { control, setFocus } = form;
  const [metric, start] = useWatch({ control, name: ['metric', 'start'] });
  const TargetField = metric === 'serviceCount' ? FormIntegerField : FormAmountField;

  return (
    <FormScreen
      form={form}
      queries={queries}
      title={rule ? 'Edit bonus' : 'New bonus'}
      submitLabel={rule ? 'Save changes' : 'Create bonus'}
      offlineMessage="Reconnect to save"
      errorMessages={RULE_ERROR_MESSAGES}
      onSubmit={save.mutateAsync}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Spring goal"
        onNext={() => setFocus('target')}
      />
      <FormSegmentedField
        control={control}
        name="metric"
        label="What counts"
        options={METRIC_OPTIONS}
        hint={METRIC_HINTS[metric]}
      />
      <EqualColumns minColumnWidth={130}>
        <TargetField
          control={control}
          name="target"
          label="Goal per person"
          onNext={() => setFocus('amount')}
        />
        <FormAmountField control={control} name="amount" label="Bonus amount" />
      </EqualColumns>
      <EqualColumns minColumnWidth={130}>
        <FormDateField
          control={control}
          name="start"
          label="First day"
          dateStyle="short"
          deps={['end']}
        />
        <FormDateField control={control} name="end" label="Last day" dateStyle="short" />
      </EqualColumns>
      <Controller
        control={control}
        name="appliesTo"
        render={({ field }) => <SalaryGroupsField value={field.value} onChange={field.onChange} />}
      />
      <Notice
        tone="info"
        message={
          start > today
            ? `The team is notified when it starts on ${formatDate(start, 'short')}.`
            : `Sales since ${formatDate(start, 'short')} count. Anyone already at the goal earns the bonus when you save, and a later edit won’t take it back.`
        }
      />
    </FormScreen>
  );
}
