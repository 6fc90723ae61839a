import { fireEvent, screen, within } from '@testing-library/react-native';

import { teamFixtures, teamListRoutes } from '../../../../dev/fixtures/team.fixtures';
import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { TeamScreen } from '../../../screens/manager/TeamScreen';

const { dana, maya } = teamFixtures.employees;

// FlashList updates its state in an animation frame, which real timers would run outside `act`.

function renderTeam(routes = {}) {
  return renderScreen(<TeamScreen />, {
    role: 'manager',
    routes: { ...teamListRoutes, ...routes },
  });
}

test('counts only active people', async () => {
  renderTeam();

  expect(await screen.findByText('3 active')).toBeOnTheScreen();
});

test.each([
  ['Maya Chen', 'In'],
  ['Luis Ortega', 'Locked'],
  ['Chloé Martin', 'Inactive'],
  ['Maya Chen', 'Senior stylist · $18/h + 25%'],
  ['Luis Ortega', 'Front desk · $17/h'],
  ['Dana Reyes', 'Manager · Pay rate not set'],
])('the row of %s shows "%s"', async (name, expectedText) => {
  renderTeam();

  const row = await screen.findByRole('button', { name: new RegExp(name) });

  expect(within(row).getByText(expectedText)).toBeOnTheScreen();
});

test.each([' CHLOE ', 'chloé', 'cmartin'])('the search "%s" finds only Chloé', async search => {
  renderTeam();
  await screen.findByText('Maya Chen');

  await fillFields({ 'Search team': search });

  expect(screen.getByText('Chloé Martin')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Chen')).not.toBeOnTheScreen();
});

test('reports a search without matches', async () => {
  renderTeam();

  await fillFields({ 'Search team': 'zed' });

  expect(await screen.findByText('No one matches')).toBeOnTheScreen();
});

test('a row opens that employee', async () => {
  const { openedRoutes } = renderTeam();

  fireEvent.press(await screen.findByText('Maya Chen'));

  expect(openedRoutes).toEqual([{ name: 'EmployeeForm', params: { employeeId: maya.id } }]);
});

test('a store without employees offers to add the first', async () => {
  const { openedRoutes } = renderTeam({ 'GET /employees': { items: [dana] } });

  await pressButton('Add your first employee');

  expect(openedRoutes).toEqual([{ name: 'EmployeeForm' }]);
});

test('Try again loads the list after a failure', async () => {
  const { stub } = renderTeam({ 'GET /employees': createErrorResponse(500, 'internal_error') });
  await screen.findByRole('button', { name: 'Try again' });
  stub(teamListRoutes);

  await pressButton('Try again');

  expect(await screen.findByText('Maya Chen')).toBeOnTheScreen();
});
