import { screen, waitFor } from '@testing-library/react-native';

import { bonusFixtures } from '../../../../dev/fixtures/bonuses.fixtures';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse, type RecordedRequest } from '../../../../dev/testing/stubApi';
import { BonusRuleDetailScreen } from '../../../screens/manager/BonusRuleDetailScreen';
import { BonusRulesScreen } from '../../../screens/manager/BonusRulesScreen';
import type { BonusRuleDetail } from '../bonuses.service';

const { rules, progress } = bonusFixtures;

describe('the list', () => {
  function renderRules(listRules: (query: RecordedRequest['query']) => object) {
    return renderScreen(<BonusRulesScreen />, {
      role: 'manager',
      routes: { 'GET /bonus-rules': ({ query }: RecordedRequest) => listRules(query) },
    });
  }

  test('groups rules into running, upcoming and ended', async () => {
    renderRules(({ isEnded }) => ({
      items: isEnded ? [rules.ended] : [rules.upcoming, rules.sales],
    }));
    await screen.findByText('Holiday sales goal');

    const titles = screen.getAllByText(/^(Running|Upcoming|Ended|Winter|Valentine|Holiday)/);

    expect(titles.map(title => title.props.children)).toEqual([
      'Running',
      'Winter sales goal',
      'Upcoming',
      'Valentine retail',
      'Ended',
      'Holiday sales goal',
    ]);
  });

  test('loads every page of the current rules', async () => {
    renderRules(({ isEnded, cursor }) => {
      if (isEnded) {
        return { items: [] };
      }
      return cursor ? { items: [rules.services] } : { items: [rules.sales], nextCursor: 'next' };
    });

    expect(await screen.findByText('Sixty services')).toBeOnTheScreen();
  });

  test('leads to the form when it is empty', async () => {
    const { openedRoutes } = renderRules(() => ({ items: [] }));

    await pressButton('Create a bonus');

    expect(openedRoutes).toEqual([{ name: 'BonusRuleForm' }]);
  });
});

describe('the detail', () => {
  function renderDetail(detail: Partial<BonusRuleDetail> = {}, isOnline = true) {
    const person = { id: 'maya', name: 'Maya Chen', photoUrl: null };
    return renderScreen(<BonusRuleDetailScreen />, {
      role: 'manager',
      isOnline,
      params: { ruleId: rules.sales.id },
      routes: {
        'GET /bonus-rules/:id': {
          rule: rules.sales,
          people: [{ person, progress: progress.sales }],
          awardedTotal: '0.00',
          canDelete: true,
          ...detail,
        },
        'POST /bonus-rules/:id/end': rules.sales,
        'DELETE /bonus-rules/:id': null,
      },
    });
  }

  test('shows each person’s progress', async () => {
    renderDetail();

    expect(await screen.findByRole('progressbar', { name: 'Maya Chen' })).toHaveAccessibilityValue({
      now: 82,
    });
  });

  test('shows how far someone fell short of an ended rule', async () => {
    renderDetail({ rule: rules.ended });

    expect(await screen.findByText('$720 short')).toBeOnTheScreen();
  });

  test('ends the rule after confirmation', async () => {
    const { getRequests } = renderDetail();

    await pressButton('End');
    await pressButton('End today');

    expect(await screen.findByText('The bonus ends today')).toBeOnTheScreen();
    expect(getRequests('POST /bonus-rules/:id/end')).toHaveLength(1);
  });

  test.each([
    ['has not started', rules.upcoming],
    ['is on its last day', { ...rules.sales, daysLeft: 1 }],
    ['has ended', rules.ended],
  ])('does not offer End when the rule %s', async (_condition, rule) => {
    renderDetail({ rule });
    await screen.findByRole('button', { name: 'Edit' });

    expect(screen.queryByRole('button', { name: 'End' })).toBeNull();
  });

  test('does not offer Delete once someone has earned the bonus', async () => {
    renderDetail({ canDelete: false });
    await screen.findByRole('button', { name: 'Edit' });

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('goes back after deleting', async () => {
    const { hasGoneBack } = renderDetail();

    await pressButton('Delete');
    await pressButton('Delete bonus');

    await waitFor(() => expect(hasGoneBack()).toBe(true));
  });

  test('explains a deletion that a new award prevented', async () => {
    const { stub } = renderDetail();
    stub({ 'DELETE /bonus-rules/:id': createErrorResponse(409, 'bonus_rule_has_awards') });

    await pressButton('Delete');
    await pressButton('Delete bonus');

    expect(await screen.findByText(/^Someone has just earned this bonus/)).toBeOnTheScreen();
  });

  test('removes the actions when another manager deletes the rule', async () => {
    const { stub, emitServerEvent } = renderDetail();
    await screen.findByRole('button', { name: 'Edit' });

    stub({ 'GET /bonus-rules/:id': createErrorResponse(404, 'not_found') });
    emitServerEvent({ type: 'bonus.updated' });

    expect(await screen.findByText('This bonus was deleted.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test.each(['Delete', 'End', 'Edit'])('disables %s while offline', async name => {
    renderDetail({}, false);

    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });
});
