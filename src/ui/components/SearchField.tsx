import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = Omit<TextFieldProps, 'onChangeText'> & {
  onChangeText: (text: string) => void;
};

/** `label` is both the accessible name and the default placeholder. */
export function SearchField(props: SearchFieldProps) {
  const { label, value, onChangeText } = props;

  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon="magnify"
      placeholder={label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
