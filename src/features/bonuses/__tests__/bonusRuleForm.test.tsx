import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { bonusFixtures } from '../../../../dev/fixtures/bonuses.fixtures';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { BonusRuleFormScreen } from '../../../screens/manager/BonusRuleFormScreen';

const { rules } = bonusFixtures;

async function renderForm(params?: { ruleId: string }) {
  const rendered = renderScreen(<BonusRuleFormScreen />, {
    role: 'manager',
    params,
    routes: {
      'GET /salary-groups': { items: [{ id: 'stylist-id', name: 'Stylist' }] },
      'GET /bonus-rules/:id': { rule: rules.services, people: [] },
      'POST /bonus-rules': rules.sales,
      'PUT /bonus-rules/:id': rules.services,
    },
  });
  await screen.findByRole('checkbox', { name: 'Stylist' });
  return rendered;
}

function fillForm(target = '4000') {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Winter goal');
  fireEvent.changeText(screen.getByLabelText('Goal per person'), target);
  fireEvent.changeText(screen.getByLabelText('Bonus amount'), '150,5');
}

test('creates a rule for everyone that runs for a month from today', async () => {
  const { getRequests, hasGoneBack } = await renderForm();
  fillForm();

  await pressButton('Create bonus');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getRequests('POST /bonus-rules')[0].body).toEqual({
    id: expect.any(String),
    name: 'Winter goal',
    metric: 'sales',
    target: '4000.00',
    amount: '150.50',
    start: '2027-01-08',
    end: '2027-02-07',
    appliesTo: [],
  });
});

test('sends the chosen salary groups', async () => {
  const { getRequests, hasGoneBack } = await renderForm();
  fillForm();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Stylist' }));
  await pressButton('Create bonus');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getRequests('POST /bonus-rules')[0].body).toMatchObject({ appliesTo: ['stylist-id'] });
});

test('rejects a fraction of a service', async () => {
  await renderForm();
  fireEvent.press(screen.getByRole('radio', { name: 'Services' }));
  fillForm('2.5');

  await pressButton('Create bonus');

  expect(await screen.findByText('Enter a whole number')).toBeOnTheScreen();
});

test('rejects a last day before the first', async () => {
  await renderForm();
  fillForm();
  await pressButton(/^Last day/);
  fireEvent.changeText(screen.getByLabelText('Last day picker'), '2027-01-07');

  await pressButton('Create bonus');

  expect(await screen.findByText('The last day can’t be before the first')).toBeOnTheScreen();
});

test('retries a failed creation with the same id', async () => {
  const { getRequests, stub, hasGoneBack } = await renderForm();
  stub({ 'POST /bonus-rules': createErrorResponse(500, 'internal_error') });
  fillForm();
  await pressButton('Create bonus');
  await screen.findByRole('alert');

  stub({ 'POST /bonus-rules': rules.sales });
  await pressButton('Create bonus');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  const [first, second] = getRequests('POST /bonus-rules');
  expect(second.body).toEqual(first.body);
});

test('edits a service goal as a whole number', async () => {
  await renderForm({ ruleId: rules.services.id });

  expect(screen.getByLabelText('Goal per person')).toHaveDisplayValue('60');
});

test('saves an edit to the same rule', async () => {
  const { getRequests, hasGoneBack } = await renderForm({ ruleId: rules.services.id });

  fireEvent.changeText(screen.getByLabelText('Goal per person'), '70');
  await pressButton('Save changes');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getRequests(`PUT /bonus-rules/${rules.services.id}`)[0].body).toMatchObject({
    metric: 'serviceCount',
    target: '70',
  });
});
