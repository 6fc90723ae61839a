import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { AccountOverview } from '../components/AccountOverview';

test.each([
  ['Profile', 'Profile'],
  ['Change PIN', 'ChangePin'],
  ['Notification settings', 'NotificationPreferences'],
  ['Delete account', 'DeleteAccount'],
])('the %s row opens the %s route', async (title, name) => {
  const { openedRoutes } = renderScreen(<AccountOverview />);

  await pressButton(title);

  expect(openedRoutes).toEqual([{ name }]);
});
