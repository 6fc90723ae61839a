import { renderHook } from '@testing-library/react-native';

import { runSignOutCleanups, useSignOutCleanup } from '../signOutCleanups';

test('a failing cleanup does not prevent the next one', async () => {
  const nextCleanup = jest.fn();
  renderHook(() => useSignOutCleanup(() => Promise.reject(new Error('offline'))));
  renderHook(() => useSignOutCleanup(nextCleanup));

  await runSignOutCleanups();

  expect(nextCleanup).toHaveBeenCalledTimes(1);
});

test('stops waiting for a cleanup after 2 seconds', async () => {
  renderHook(() => useSignOutCleanup(() => new Promise(() => {})));

  const result = runSignOutCleanups();
  jest.advanceTimersByTime(2000);

  await expect(result).resolves.toBeUndefined();
});
