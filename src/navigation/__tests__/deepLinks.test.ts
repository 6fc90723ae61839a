import { getDeepLinkAction } from '../deepLinks';

test('a tab link selects the tab with its params and closes stack screens', () => {
  expect(getDeepLinkAction('salonside://schedule?date=2027-01-11', 'manager')).toMatchObject({
    type: 'NAVIGATE',
    payload: {
      name: 'Tabs',
      pop: true,
      params: { screen: 'Schedule', params: { date: '2027-01-11' } },
    },
  });
});

test('a stack link opens its screen', () => {
  expect(getDeepLinkAction('salonside://account', 'manager')).toMatchObject({
    type: 'NAVIGATE',
    payload: { name: 'Account' },
  });
});

test.each([
  ["another role's screen", 'salonside://approvals'],
  ['an unknown path', 'salonside://unknown'],
  ['a malformed path', 'salonside://%E0%A4%A'],
  ['another scheme', 'https://dashboard'],
])('ignores %s', (_name, url) => {
  expect(getDeepLinkAction(url, 'employee')).toBeUndefined();
});
