import { fireEvent, render, screen } from '@testing-library/react-native';

import {
  Button,
  ChipGroup,
  PeriodStepper,
  PinKeypad,
  SearchField,
  SegmentedControl,
  SwitchRow,
  TextField,
} from '..';

const OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'Week' },
];

test.each(['loading', 'disabled'])('Button ignores presses while %s', propName => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

describe.each([
  ['SegmentedControl', SegmentedControl],
  ['ChipGroup', ChipGroup],
])('%s', (_name, Control) => {
  test('checks only the selected option', () => {
    render(<Control label="Period" options={OPTIONS} value="week" onChange={jest.fn()} />);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Week');
  });

  test('passes the pressed value to onChange', () => {
    const onChange = jest.fn();
    render(<Control label="Period" options={OPTIONS} value="week" onChange={onChange} />);

    fireEvent.press(screen.getByRole('radio', { name: 'Today' }));

    expect(onChange).toHaveBeenCalledWith('today');
  });
});

test('SwitchRow passes the inverted value to onChange', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Taxable" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Taxable', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('TextField counts characters against maxLength', () => {
  render(<TextField label="Reason" value="Dentist" maxLength={200} hasCounter />);

  expect(screen.getByText('7/200')).toBeOnTheScreen();
});

test('TextField replaces the hint with the error', () => {
  render(<TextField label="Name" value="" hint="As on the schedule" error="Enter a name" />);

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a name/);
  expect(screen.queryByText('As on the schedule')).toBeNull();
});

test('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search team" value="Maya" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('PinKeypad passes the pressed digit to onDigit', () => {
  const onDigit = jest.fn();
  render(<PinKeypad onDigit={onDigit} onDelete={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: '0' }));

  expect(onDigit).toHaveBeenCalledWith('0');
});

test('PeriodStepper disables the next button at the end of the range', () => {
  render(
    <PeriodStepper
      label="Jan 11 – 17"
      unit="week"
      isNextDisabled
      onPrevious={jest.fn()}
      onNext={jest.fn()}
    />,
  );

  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});
