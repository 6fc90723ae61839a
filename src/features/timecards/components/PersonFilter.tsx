import { useState, type ReactElement } from 'react';

import { OptionSheet, PickerField } from '../../../ui';
import { usePersonOptions } from '../usePersonOptions';

interface PersonFilterProps {
  userId: string | undefined;
  detail: string | undefined;
  onChange: (userId: string | undefined) => void;
}

export function PersonFilter({ userId = '', detail, onChange }: PersonFilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const options = [{ value: '', label: 'Everyone' }, ...usePersonOptions()];

  return (
    <>
      <PickerField
        isLabelHidden
        label="Show timecards of"
        icon="account-outline"
        value={options.find(option => option.value === userId)?.label ?? 'One person'}
        detail={detail}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Show timecards of"
        options={options}
        value={userId}
        onChange={value => onChange(value || undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
