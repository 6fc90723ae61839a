import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const INDICATORS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

type OptionRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'value' | 'disabled'
> & {
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for any number. */
  role?: keyof typeof INDICATORS;
};

/** A selectable row for a `RowGroup`. */
export function OptionRow({ isSelected, role = 'radio', ...rowProps }: OptionRowProps) {
  const { selected, unselected } = INDICATORS[role];

  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      accessory={
        <Icon
          name={isSelected ? selected : unselected}
          size={24}
          color={isSelected ? 'primary' : 'controlOff'}
        />
      }
    />
  );
}
