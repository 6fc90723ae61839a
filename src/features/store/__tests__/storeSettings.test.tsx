import { screen } from '@testing-library/react-native';

import { authFixtures } from '../../../../dev/fixtures/auth.fixtures';
import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { StoreSettingsScreen } from '../../../screens/manager/StoreSettingsScreen';

function renderSettings(store = {}) {
  return renderScreen(<StoreSettingsScreen />, {
    role: 'manager',
    store,
    routes: { 'PATCH /store': authFixtures.store },
  });
}

test.each([
  ['0.00', '0'],
  ['10.00', '10'],
  ['8.8755', '8.8755'],
])('shows the tax rate %s as %s', async (taxRate, expectedText) => {
  renderSettings({ taxRate });

  expect(await screen.findByLabelText('Tax rate')).toHaveDisplayValue(expectedText);
});

test('saves the name and a tax rate with a decimal comma', async () => {
  const { getRequests } = renderSettings();
  await fillFields({ 'Store name': 'Juniper', 'Tax rate': '7,25' });

  await pressButton('Save changes');

  expect(getRequests('PATCH /store')[0].body).toEqual({ name: 'Juniper', taxRate: '7.2500' });
});

test('names the first day of the week', async () => {
  renderSettings({ firstWeekday: 6 });

  expect(await screen.findByText('Sunday')).toBeOnTheScreen();
});
