import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../dev/testing/interactions';
import { readRoutes } from '../../../dev/testing/readRoutes';
import { renderApp } from '../../../dev/testing/renderApp';
import { PENDING_RESPONSE } from '../../../dev/testing/stubApi';
import { TABS_BY_ROLE } from '../../navigation/tabs';

async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
  await advanceTime(1000);
}

/** Ends on the last tab, with every other tab mounted and hidden, and `requests` empty. */
async function launchAndVisitTabs(role) {
  const app = await renderApp({ signedInAs: role, routes: readRoutes });
  for (const { name } of TABS_BY_ROLE[role]) {
    await openTab(name);
  }
  app.requests.length = 0;
  return app;
}

async function emitSales({ sockets }, eventCount) {
  for (let index = 0; index < eventCount; index += 1) {
    act(() => sockets[0].emitMessage({ type: 'receipt.created' }));
    await advanceTime(50);
  }
  await advanceTime(1000);
}

function listRoutes({ requests }) {
  return requests.map(request => request.route).sort();
}

test('after a restart, the dashboard shows cached figures before any response', async () => {
  const { services } = await launchAndVisitTabs('employee');
  screen.unmount();
  const pendingRoutes = Object.fromEntries(
    ['GET /me', 'GET /store', ...Object.keys(readRoutes)].map(route => [route, PENDING_RESPONSE]),
  );

  await renderApp({ services, routes: pendingRoutes });

  expect(await screen.findByText('$401.20')).toBeOnTheScreen();
});

test.each([
  ['employee', []],
  ['manager', ['GET /approvals/pending-count']],
])('a sale refetches no hidden %s tab', async (role, expectedRoutes) => {
  const app = await launchAndVisitTabs(role);

  await emitSales(app, 1);

  expect(listRoutes(app)).toEqual(expectedRoutes);
});

test('a tab that was hidden during a sale refetches when it is selected', async () => {
  const app = await launchAndVisitTabs('employee');
  await emitSales(app, 1);

  await openTab('Dashboard');

  expect(listRoutes(app)).toEqual(['GET /dashboard', 'GET /receipts']);
});

test('a tab with current data sends no request when it is selected', async () => {
  const app = await launchAndVisitTabs('employee');

  await openTab('Dashboard');

  expect(listRoutes(app)).toEqual([]);
});

test('a burst of 50 sales refetches each visible query twice', async () => {
  const app = await launchAndVisitTabs('manager');
  await openTab('Today');

  await emitSales(app, 50);

  expect(listRoutes(app)).toEqual([
    'GET /approvals/pending-count',
    'GET /approvals/pending-count',
    'GET /today',
    'GET /today',
  ]);
});
