import { fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmDialog, OptionSheet, Sheet, Text } from '..';

const STAFF_OPTIONS = [
  'Zoë Adler',
  'Maya',
  'Jordan',
  'Priya',
  'Luis',
  'Hana',
  'Dana',
  'Erin',
  'Noah',
  'Omar',
  'Tess',
].map(name => ({ value: name, label: name }));

function pressAndroidBack(modalTitle: string) {
  fireEvent(screen.getByText(modalTitle), 'requestClose');
}

test('Sheet renders nothing while closed', () => {
  render(
    <Sheet isOpen={false} title="Shift" onClose={jest.fn()}>
      <Text>Content</Text>
    </Sheet>,
  );

  expect(screen.queryByText('Content')).toBeNull();
});

test('Sheet closes on the Android back button', () => {
  const onClose = jest.fn();
  render(
    <Sheet title="Shift" onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );

  pressAndroidBack('Shift');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('ConfirmDialog cancels on the Android back button', () => {
  const onCancel = jest.fn();
  render(
    <ConfirmDialog title="Void?" confirmLabel="Void" onConfirm={jest.fn()} onCancel={onCancel} />,
  );

  pressAndroidBack('Void?');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('ConfirmDialog cannot be dismissed while its action runs', () => {
  const onCancel = jest.fn();
  render(
    <ConfirmDialog
      isConfirming
      title="Void?"
      confirmLabel="Void"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );

  pressAndroidBack('Void?');

  expect(onCancel).not.toHaveBeenCalled();
});

test('OptionSheet searches a long list, ignoring case, accents and word order', () => {
  render(
    <OptionSheet
      title="Employee"
      options={STAFF_OPTIONS}
      value={null}
      onChange={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  fireEvent.changeText(screen.getByLabelText('Search'), ' adler ZOE ');

  expect(screen.getByRole('radio')).toHaveTextContent(/Zoë Adler/);
});
