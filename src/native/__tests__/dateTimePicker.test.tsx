import { datePickerModule, timePickerModule } from './nativeModuleStubs';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AndroidDateTimePicker } from '../dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from '../dateTimePicker/IosDateTimePicker';
import { formatPickerValue, parsePickerValue } from '../dateTimePicker/pickerValue';

const onConfirm = jest.fn();
const onCancel = jest.fn();
const DATE_PROPS = { mode: 'date', label: 'Date', value: '2027-03-14', onConfirm, onCancel };
const TIME_PROPS = { ...DATE_PROPS, mode: 'time', label: 'From', value: '09:00' };

test.each([
  ['date', '2027-01-01'],
  ['date', '2027-03-14'],
  ['date', '2027-12-31'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
])('converts the %s %s to a Date and back unchanged', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

if (Platform.OS === 'ios') {
  function selectDate(date) {
    fireEvent(screen.getByTestId('date-time-picker'), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
  }

  test('passes the value and its limit as device-local dates', () => {
    render(<IosDateTimePicker {...DATE_PROPS} minimumDate="2027-03-10" />);

    expect(screen.getByTestId('date-time-picker').props).toMatchObject({
      date: new Date(2027, 2, 14, 12).getTime(),
      minimumDate: new Date(2027, 2, 10, 12).getTime(),
    });
  });

  test('confirms the selected time on Done', () => {
    render(<IosDateTimePicker {...TIME_PROPS} />);
    selectDate(new Date(2025, 0, 15, 17, 45));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([['17:45']]);
  });

  test('discards the selection on Close', () => {
    render(<IosDateTimePicker {...DATE_PROPS} />);
    selectDate(new Date(2027, 2, 20, 12));

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  test('opens the dialog with the value and its limit as device-local dates', () => {
    render(<AndroidDateTimePicker {...DATE_PROPS} minimumDate="2027-03-10" />);

    expect(datePickerModule.open.mock.lastCall[0]).toMatchObject({
      value: new Date(2027, 2, 14, 12).getTime(),
      minimumDate: new Date(2027, 2, 10, 12).getTime(),
    });
  });

  test('confirms the time chosen in the dialog', async () => {
    timePickerModule.open.mockResolvedValueOnce({
      action: 'timeSetAction',
      timestamp: new Date(2025, 0, 15, 17, 45).getTime(),
    });

    render(<AndroidDateTimePicker {...TIME_PROPS} />);

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith('17:45'));
  });

  test('cancels when the dialog is dismissed', async () => {
    datePickerModule.open.mockResolvedValueOnce({ action: 'dismissedAction' });

    render(<AndroidDateTimePicker {...DATE_PROPS} />);

    await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  });

  test('does not reset the open dialog when a callback changes', () => {
    render(<AndroidDateTimePicker {...DATE_PROPS} />);

    screen.rerender(<AndroidDateTimePicker {...DATE_PROPS} onConfirm={() => {}} />);

    expect(datePickerModule.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<AndroidDateTimePicker {...DATE_PROPS} />);

    screen.unmount();

    expect(datePickerModule.dismiss).toHaveBeenCalledTimes(1);
  });
}
