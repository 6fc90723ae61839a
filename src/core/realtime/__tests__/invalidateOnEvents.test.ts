import { QueryObserver } from '@tanstack/react-query';

import { invalidateOnEvents, serverEvents } from '..';
import { createQueryClient } from '../../queries';

let queryClient;
let stopInvalidating;

beforeEach(() => {
  queryClient = createQueryClient();
  stopInvalidating = invalidateOnEvents(queryClient);
});

afterEach(() => stopInvalidating());

function mountQuery(queryKey, options = { initialData: 'cached' }) {
  const queryFn = jest.fn(async () => 'fetched');
  new QueryObserver(queryClient, { queryKey, queryFn, ...options }).subscribe(() => {});
  return queryFn;
}

test('a burst of 50 events causes two refetches', async () => {
  const fetchDashboard = mountQuery(['dashboard', 'today']);

  for (let index = 0; index < 50; index += 1) {
    serverEvents.emit({ type: 'receipt.created' });
    await jest.advanceTimersByTimeAsync(50);
  }
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fetchDashboard).toHaveBeenCalledTimes(2);
});

test('an event leaves unrelated queries alone', async () => {
  const fetchShifts = mountQuery(['shifts']);

  serverEvents.emit({ type: 'receipt.created' });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fetchShifts).not.toHaveBeenCalled();
});

test("an event during a query's first fetch causes another fetch", async () => {
  const fetchDashboard = mountQuery(['dashboard'], {});

  serverEvents.emit({ type: 'receipt.created' });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fetchDashboard).toHaveBeenCalledTimes(2);
});

test("a response that predates an event leaves a hidden screen's query stale", async () => {
  queryClient.prefetchQuery({ queryKey: ['dashboard'], queryFn: async () => 'outdated' });

  serverEvents.emit({ type: 'receipt.created' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryClient.getQueryState(['dashboard']).isInvalidated).toBe(true);
});
