import { screen } from '@testing-library/react-native';

import { authFixtures } from '../../../../dev/fixtures/auth.fixtures';
import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { ChangePinScreen } from '../../../screens/shared/ChangePinScreen';
import { ProfileScreen } from '../../../screens/shared/ProfileScreen';

describe('Profile', () => {
  const routes = { 'PATCH /me': authFixtures.manager };

  test('sends a cleared field as null', async () => {
    const { getRequests } = renderScreen(<ProfileScreen />, {
      user: { address: '48 Linden Street' },
      routes,
    });
    await fillFields({ 'Phone (optional)': ' 555-0142 ', 'Address (optional)': ' ' });

    await pressButton('Save changes');

    expect(getRequests('PATCH /me')[0].body).toEqual({
      name: 'Maya Chen',
      phone: '555-0142',
      address: null,
      alertEmail: null,
    });
  });

  test('has no alert email for an employee', async () => {
    renderScreen(<ProfileScreen />);
    await screen.findByLabelText('Name');

    expect(screen.queryByLabelText('Alert email (optional)')).not.toBeOnTheScreen();
  });

  test('sends a manager’s alert email', async () => {
    const { getRequests } = renderScreen(<ProfileScreen />, { role: 'manager', routes });
    await fillFields({ 'Alert email (optional)': ' dana@example.com ' });

    await pressButton('Save changes');

    expect(getRequests('PATCH /me')[0].body).toMatchObject({ alertEmail: 'dana@example.com' });
  });

  test('rejects a malformed alert email', async () => {
    renderScreen(<ProfileScreen />, { role: 'manager', routes });
    await fillFields({ 'Alert email (optional)': 'dana@' });

    await pressButton('Save changes');

    expect(screen.getByText(/like name@example.com/)).toBeOnTheScreen();
  });
});

describe('Change PIN', () => {
  async function submitPins([oldPin, newPin, confirmedPin], response = null) {
    const rendered = renderScreen(<ChangePinScreen />, { routes: { 'POST /me/pin': response } });
    await fillFields({ 'Current PIN': oldPin, 'New PIN': newPin, 'Confirm new PIN': confirmedPin });
    await pressButton('Save new PIN');
    return rendered;
  }

  test('sends the old and the new PIN', async () => {
    const { getRequests } = await submitPins(['2468', '7391', '7391']);

    expect(getRequests('POST /me/pin')[0].body).toEqual({ oldPin: '2468', newPin: '7391' });
  });

  test.each([
    [['246', '7391', '7391'], 'Enter 4 digits'],
    [['2468', '0000', '0000'], '0000 and 1234 are too easy to guess'],
    [['2468', '1234', '1234'], '0000 and 1234 are too easy to guess'],
    [['2468', '2468', '2468'], 'Choose a PIN that’s different from your current one'],
    [['2468', '7391', '7392'], 'This doesn’t match your new PIN'],
  ])('rejects %j', async (pins, expectedError) => {
    const { requests } = await submitPins(pins);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test.each([
    [422, 'wrong_pin', /isn’t your current PIN/],
    [423, 'account_locked', /Try again in 15 minutes/],
  ])('explains %i %s', async (status, code, expectedMessage) => {
    await submitPins(['9999', '7391', '7391'], createErrorResponse(status, code));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
