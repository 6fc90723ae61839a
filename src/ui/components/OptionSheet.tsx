import { useState, type ReactNode } from 'react';
import type { Option } from '../options';
import { matchesSearchText } from '../searchText';
import { EmptyState } from './EmptyState';
import { OptionRow } from './OptionRow';
import { RowGroup } from './RowGroup';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

export type SheetOption<Value extends string = string> = Option<Value> & {
  description?: string;
  leading?: ReactNode;
};

type OptionSheetProps<Value extends string> = Omit<SheetProps, 'children'> & {
  options: readonly SheetOption<Value>[];
  value: Value | null;
  /** Called with the pressed option, before `onClose`. */
  onChange: (value: Value) => void;
  emptyMessage?: string;
};

/** A sheet that selects one option. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  emptyMessage = 'Nothing to choose from yet',
  ...sheetProps
}: OptionSheetProps<Value>) {
  const selectOption = (selectedValue: Value) => {
    onChange(selectedValue);
    sheetProps.onClose();
  };

  return (
    <Sheet {...sheetProps}>
      {options.length > 0 ? (
        <OptionList options={options} value={value} onChange={selectOption} />
      ) : (
        <EmptyState compact icon="format-list-bulleted" title={emptyMessage} />
      )}
    </Sheet>
  );
}

function OptionList<Value extends string>({
  options,
  value,
  onChange,
}: Pick<OptionSheetProps<Value>, 'options' | 'value' | 'onChange'>) {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(option => matchesSearchText(option.label, searchText));

  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 && (
        <EmptyState compact icon="magnify" title="No matches" message="Try a shorter search." />
      )}
      <RowGroup>
        {matches.map(option => (
          <OptionRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </>
  );
}
