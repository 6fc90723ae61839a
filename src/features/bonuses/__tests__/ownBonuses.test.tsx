import { screen } from '@testing-library/react-native';

import { bonusFixtures } from '../../../../dev/fixtures/bonuses.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { getDeepLinkAction } from '../../../navigation/deepLinks';
import { BonusesScreen } from '../../../screens/employee/BonusesScreen';
import { getNotificationLink } from '../../notifications/notificationLinks';
import type { BonusAward, OwnBonuses } from '../bonuses.service';

const { rules, progress, award } = bonusFixtures;
const SALES_BONUS = { rule: rules.sales, progress: progress.sales };

function renderBonuses(active: OwnBonuses['active'], awards: BonusAward[] = []) {
  return renderScreen(<BonusesScreen />, {
    routes: {
      'GET /bonuses': { active, earnedTotal: '275.00' },
      'GET /bonuses/awards': { items: awards },
    },
  });
}

test('shows the progress, remainder and days left of a sales goal', async () => {
  renderBonuses([SALES_BONUS]);

  expect(await screen.findByText('$3,280 of $4,000')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Winter sales goal' })).toHaveAccessibilityValue({
    now: 82,
  });
  expect(screen.getByText('$720 to go, about $90 a day')).toBeOnTheScreen();
  expect(screen.getByText('8 days left')).toBeOnTheScreen();
});

test('shows a service goal as a count', async () => {
  renderBonuses([{ rule: rules.services, progress: progress.services }]);

  expect(await screen.findByText('27 of 60')).toBeOnTheScreen();
});

test('omits a pace of less than one a day', async () => {
  renderBonuses([
    {
      rule: rules.services,
      progress: { ...progress.services, remaining: '3.00', dailyPace: '1.00' },
    },
  ]);

  expect(await screen.findByText('3 to go')).toBeOnTheScreen();
});

test('omits the pace on the last day', async () => {
  renderBonuses([{ ...SALES_BONUS, rule: { ...rules.sales, daysLeft: 1 } }]);

  expect(await screen.findByText('Last day')).toBeOnTheScreen();
  expect(screen.getByText('$720 to go')).toBeOnTheScreen();
});

test('shows the awarded amount after the rule’s amount has changed', async () => {
  renderBonuses([{ rule: { ...rules.sales, amount: '500.00' }, progress: progress.earned }]);

  expect(await screen.findByText('Earned $150 on Jan 7')).toBeOnTheScreen();
  expect(screen.queryByText('$500')).toBeNull();
});

test('lists earned bonuses under the server’s total', async () => {
  renderBonuses([], [award]);

  expect(await screen.findByText('Dec 22, 2026')).toBeOnTheScreen();
  expect(screen.getByText('$275.00 total')).toBeOnTheScreen();
});

test('shows one empty state without any bonus or award', async () => {
  renderBonuses([]);

  expect(await screen.findByText('No bonuses yet')).toBeOnTheScreen();
  expect(screen.queryByText('Earned')).toBeNull();
});

test('offers a retry when loading fails', async () => {
  renderScreen(<BonusesScreen />, {
    routes: { 'GET /bonuses': createErrorResponse(500, 'internal_error') },
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('opens a manager’s own bonuses from a bonus notification', () => {
  const link = getNotificationLink({ notificationId: 'id', type: 'bonusReached' }, 'manager');

  expect(getDeepLinkAction(link ?? '', 'manager')).toMatchObject({
    payload: { name: 'MyBonuses' },
  });
});
