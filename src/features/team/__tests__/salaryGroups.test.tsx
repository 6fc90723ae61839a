import { screen } from '@testing-library/react-native';

import { teamFixtures, teamListRoutes } from '../../../../dev/fixtures/team.fixtures';
import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { SalaryGroupFormScreen } from '../../../screens/manager/SalaryGroupFormScreen';
import { SalaryGroupsScreen } from '../../../screens/manager/SalaryGroupsScreen';

const { seniorStylist } = teamFixtures.salaryGroups;

function renderForm(groupId) {
  const { getRequests } = renderScreen(<SalaryGroupFormScreen />, {
    role: 'manager',
    params: { groupId },
    routes: {
      ...teamListRoutes,
      'POST /salary-groups': seniorStylist,
      'PATCH /salary-groups/:id': seniorStylist,
    },
  });
  const route = groupId ? 'PATCH /salary-groups/:id' : 'POST /salary-groups';
  return { getSentBodies: () => getRequests(route).map(({ body }) => body) };
}

test.each(['$18/h + 25% · 2 people', '$17/h · 1 person', 'Changes Feb 1'])(
  'the list shows "%s"',
  async expectedText => {
    renderScreen(<SalaryGroupsScreen />, { role: 'manager', routes: teamListRoutes });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('an empty list offers to add the first group', async () => {
  const { openedRoutes } = renderScreen(<SalaryGroupsScreen />, {
    role: 'manager',
    routes: { 'GET /salary-groups': { items: [] } },
  });

  await pressButton('Add your first group');

  expect(openedRoutes).toEqual([{ name: 'SalaryGroupForm' }]);
});

test('a new group accepts decimal commas', async () => {
  const { getSentBodies } = renderForm();
  await fillFields({ 'Group name': 'Junior', 'Hourly rate': '15,5', Commission: '7,5' });

  await pressButton('Add group');

  expect(getSentBodies()).toEqual([
    { id: expect.any(String), name: 'Junior', hourlyRate: '15.50', commissionPct: '7.5000' },
  ]);
});

test('a commission above 100 is an inline error', async () => {
  renderForm();
  await fillFields({ 'Group name': 'Junior', 'Hourly rate': '15', Commission: '101' });

  await pressButton('Add group');

  expect(screen.getByText('Enter 100 or less')).toBeOnTheScreen();
});

test('a raise applies from today by default', async () => {
  const { getSentBodies } = renderForm(seniorStylist.id);
  await fillFields({ 'Hourly rate': '19' });

  await pressButton('Save changes');

  expect(getSentBodies()).toEqual([
    { hourlyRate: '19.00', commissionPct: '25.0000', effectiveDate: '2027-01-08' },
  ]);
});

test('a rename sends no rates', async () => {
  const { getSentBodies } = renderForm(seniorStylist.id);
  await fillFields({ 'Group name': 'Master stylist' });

  await pressButton('Save changes');

  expect(getSentBodies()).toEqual([{ name: 'Master stylist' }]);
});

test('a past date warns that pay is recalculated', async () => {
  renderForm(seniorStylist.id);

  await pressButton(/^Applies from/);
  await fillFields({ 'Applies from picker': '2027-01-02' });

  expect(screen.getByText(/Pay since that day will be recalculated/)).toBeOnTheScreen();
});

test.each(['Starts Mon, Feb 1', 'Jan 4 – 31', 'Through Jan 3'])(
  'the rate history shows "%s"',
  async expectedText => {
    renderForm(seniorStylist.id);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('cancelling a scheduled rate sends the preceding rate for its date', async () => {
  const { getSentBodies } = renderForm(seniorStylist.id);

  await pressButton('Cancel the change on Mon, Feb 1');
  await pressButton('Cancel change');

  expect(getSentBodies()).toEqual([
    { hourlyRate: '18.00', commissionPct: '25.00', effectiveDate: '2027-02-01' },
  ]);
});
