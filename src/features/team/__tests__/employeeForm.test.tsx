import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { teamFixtures, teamListRoutes } from '../../../../dev/fixtures/team.fixtures';
import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse, NETWORK_FAILURE } from '../../../../dev/testing/stubApi';
import { EmployeeFormScreen } from '../../../screens/manager/EmployeeFormScreen';

const { chloe, dana, luis, maya } = teamFixtures.employees;
const { frontDesk, seniorStylist } = teamFixtures.salaryGroups;
const VALID_FIELDS = { Name: 'Zoë Adler', Username: 'zoe', PIN: '7391' };

function renderForm(employeeId, routes = {}) {
  const rendered = renderScreen(<EmployeeFormScreen />, {
    role: 'manager',
    params: { employeeId },
    routes: {
      ...teamListRoutes,
      'POST /employees': ({ body }) => body,
      'PATCH /employees/:id': maya,
      ...routes,
    },
  });
  const getPatchBodies = () => rendered.getRequests('PATCH /employees/:id').map(({ body }) => body);
  return { ...rendered, getPatchBodies };
}

async function chooseSalaryGroup(name) {
  await pressButton(/^Salary group,/);
  fireEvent.press(screen.getByRole('radio', { name }));
}

describe('a new employee', () => {
  test('is sent with a trimmed name and a lowercase username', async () => {
    const { getRequests } = renderForm();
    await fillFields({ Name: ' Zoë Adler ', Username: ' Zoe ', PIN: '7391' });
    await chooseSalaryGroup(/Front desk/);

    await pressButton('Add to team');

    expect(getRequests('POST /employees')[0].body).toEqual({
      id: expect.any(String),
      name: 'Zoë Adler',
      username: 'zoe',
      pin: '7391',
      role: 'employee',
      salaryGroupId: frontDesk.id,
    });
  });

  test('leads to their login details', async () => {
    const { openedRoutes } = renderForm();
    await fillFields(VALID_FIELDS);

    await pressButton('Add to team');

    await waitFor(() =>
      expect(openedRoutes).toMatchObject([{ name: 'LoginDetails', params: { username: 'zoe' } }]),
    );
  });

  test.each([
    [{ Name: ' ' }, 'Enter their name'],
    [{ Username: 'zoe adler' }, 'A username can’t contain spaces'],
    [{ PIN: '739' }, 'Enter 4 digits'],
    [{ PIN: '0000' }, '0000 and 1234 are too easy to guess'],
    [{ PIN: '1234' }, '0000 and 1234 are too easy to guess'],
  ])('with %j is not sent', async (fields, expectedError) => {
    const { getRequests } = renderForm();
    await fillFields({ ...VALID_FIELDS, ...fields });

    await pressButton('Add to team');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getRequests('POST /employees')).toEqual([]);
  });

  test('with a taken username shows the conflict', async () => {
    renderForm(undefined, { 'POST /employees': createErrorResponse(409, 'username_taken') });
    await fillFields(VALID_FIELDS);

    await pressButton('Add to team');

    expect(await screen.findByText(/already has this username/)).toBeOnTheScreen();
  });

  test('keeps one id across a retry', async () => {
    const { getRequests } = renderForm(undefined, {
      'POST /employees': createErrorResponse(500, 'internal_error'),
    });
    await fillFields(VALID_FIELDS);

    await pressButton('Add to team');
    await pressButton('Add to team');

    const [first, second] = getRequests('POST /employees');
    expect(second.body).toEqual(first.body);
  });

  test.each([
    ['a gateway timeout', createErrorResponse(504, 'internal_error'), [{ pin: '4827' }]],
    ['a rejection', createErrorResponse(409, 'username_taken'), []],
  ])(
    'changed after %s is updated only if it may exist',
    async (_cause, failure, expectedBodies) => {
      const { getPatchBodies, openedRoutes, stub } = renderForm(undefined, {
        'POST /employees': failure,
      });
      await fillFields(VALID_FIELDS);
      await pressButton('Add to team');
      stub({ 'POST /employees': maya });
      await fillFields({ PIN: '4827' });

      await pressButton('Add to team');

      await waitFor(() => expect(openedRoutes).toHaveLength(1));
      expect(getPatchBodies()).toMatchObject(expectedBodies);
    },
  );

  test('in a store without salary groups links to the group form', async () => {
    const { openedRoutes } = renderForm(undefined, { 'GET /salary-groups': { items: [] } });

    await pressButton(/Add a salary group/);

    expect(openedRoutes).toEqual([{ name: 'SalaryGroupForm' }]);
  });
});

describe('an existing employee', () => {
  test('is saved with only the changed fields', async () => {
    const { getPatchBodies } = renderForm(maya.id);
    await fillFields({ Name: 'Maya Ortiz' });

    await pressButton('Save changes');

    expect(getPatchBodies()).toEqual([{ name: 'Maya Ortiz' }]);
  });

  test('moves to another group on the chosen date', async () => {
    const { getPatchBodies } = renderForm(maya.id);
    await chooseSalaryGroup(/Front desk/);
    await pressButton(/^Applies from/);
    await fillFields({ 'Applies from picker': '2027-01-18' });

    await pressButton('Save changes');

    expect(getPatchBodies()).toEqual([
      { salaryGroupId: frontDesk.id, effectiveDate: '2027-01-18' },
    ]);
  });

  test('gets a warning that a backdated move recalculates pay', async () => {
    renderForm(maya.id);
    await chooseSalaryGroup(/Front desk/);
    await pressButton(/^Applies from/);

    await fillFields({ 'Applies from picker': '2026-12-28' });

    expect(screen.getByText(/^Pay since that day will be recalculated/)).toBeOnTheScreen();
  });

  test('leaves their group from today by default', async () => {
    const { getPatchBodies } = renderForm(maya.id);
    await chooseSalaryGroup('No group');

    await pressButton('Save changes');

    expect(getPatchBodies()).toEqual([{ salaryGroupId: null, effectiveDate: '2027-01-08' }]);
  });

  test('keeps their group when a scheduled move is cancelled', async () => {
    const upcomingAssignment = {
      effectiveDate: '2027-01-18',
      salaryGroupId: frontDesk.id,
      salaryGroupName: 'Front desk',
    };
    const { getPatchBodies } = renderForm(maya.id, {
      'GET /employees': { items: [{ ...maya, upcomingAssignment }] },
    });

    await pressButton('Cancel the change on Mon, Jan 18');
    await pressButton('Cancel change');

    expect(getPatchBodies()).toEqual([
      { salaryGroupId: seniorStylist.id, effectiveDate: '2027-01-18' },
    ]);
  });

  test('who is locked gets a PIN reset from the lock notice', async () => {
    const { getPatchBodies } = renderForm(luis.id);

    await pressButton(/Locked until 2:55 PM/);
    await fillFields({ 'New PIN': '7391' });
    await pressButton('Set new PIN');

    expect(getPatchBodies()).toEqual([{ pin: '7391' }]);
  });

  test('is not deactivated before the confirmation', async () => {
    const { getPatchBodies } = renderForm(maya.id);

    await pressButton('Deactivate account');

    expect(screen.getByText(/future shifts and pending requests are removed/)).toBeOnTheScreen();
    expect(getPatchBodies()).toEqual([]);
  });

  test.each([
    ['Deactivate', maya, false],
    ['Reactivate', chloe, true],
  ])('%s is sent after the confirmation', async (label, employee, active) => {
    const { getPatchBodies } = renderForm(employee.id);

    await pressButton(`${label} account`);
    await pressButton(label);

    expect(getPatchBodies()).toEqual([{ active }]);
  });

  test('who is the last manager cannot be deactivated', async () => {
    renderForm(dana.id, { 'PATCH /employees/:id': createErrorResponse(409, 'last_manager') });

    await pressButton('Deactivate account');
    await pressButton('Deactivate');

    expect(await screen.findByText(/at least one active manager/)).toBeOnTheScreen();
  });

  test.each([
    ['Pay', { name: 'PayBreakdown', params: { period: 'payPeriod', userId: maya.id } }],
    ['Timecards', { name: 'Timecards', params: { userId: maya.id } }],
  ])('links to their %s', async (label, expectedRoute) => {
    const { openedRoutes } = renderForm(maya.id);

    await pressButton(label);

    expect(openedRoutes).toEqual([expectedRoute]);
  });

  test.each([
    ['(718) 555-0142', 'tel:7185550142'],
    ['+44 20 7946 0958 ext. 1042', 'tel:+442079460958'],
  ])('with the phone number %s is called at %s', async (phone, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    renderForm(maya.id, { 'GET /employees': { items: [{ ...maya, phone }] } });

    await pressButton('Tap to call');

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('keeps the typed name after a network failure', async () => {
    renderForm(maya.id, { 'PATCH /employees/:id': NETWORK_FAILURE });
    await fillFields({ Name: 'Maya Ortiz' });

    await pressButton('Save changes');

    expect(await screen.findByText(/Can’t reach Salonside/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Ortiz');
  });
});

test('an unknown employee id shows that the person is gone', async () => {
  renderForm('deleted-user-id');

  expect(await screen.findByText('This person is no longer on your team.')).toBeOnTheScreen();
});
