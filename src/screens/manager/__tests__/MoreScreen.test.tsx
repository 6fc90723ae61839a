import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../dev/testing/renderScreen';
import { MoreScreen } from '../MoreScreen';

test.each([
  ['Sales', 'Sales'],
  ['Store settings', 'StoreSettings'],
  ['My earnings', 'MyEarnings'],
  ['My bonuses', 'MyBonuses'],
  ['Account', 'Account'],
])('the %s row opens the %s route', async (title, name) => {
  const { openedRoutes } = renderScreen(<MoreScreen />, { role: 'manager' });

  fireEvent.press(await screen.findByText(title));

  expect(openedRoutes).toEqual([{ name }]);
});
