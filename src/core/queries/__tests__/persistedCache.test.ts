import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createFakeServices } from '../../../../dev/testing/fakeServices';
import { createPersistOptions } from '../persistedCache';
import { createQueryClient } from '../queryClient';

const owner = { userId: 'maya', appVersion: '1.0.0', isSignedIn: () => true };
let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
});

async function saveAndRestore({ writer = owner, reader = owner } = {}) {
  const { keyValueStorage } = createFakeServices();
  const restoredClient = createQueryClient();
  await persistQueryClientSave({ queryClient, ...createPersistOptions(keyValueStorage, writer) });
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(keyValueStorage, reader),
  });
  return restoredClient;
}

test('restores data whose last refetch failed', async () => {
  queryClient.setQueryData(['dashboard'], 'cached');
  await queryClient.prefetchQuery({
    queryKey: ['dashboard'],
    staleTime: 0,
    queryFn: () => Promise.reject(new Error('offline')),
  });

  const restoredClient = await saveAndRestore();

  expect(restoredClient.getQueryState(['dashboard'])).toMatchObject({
    status: 'success',
    data: 'cached',
  });
});

test.each([
  ['user', { userId: 'jordan' }],
  ['app version', { appVersion: '1.1.0' }],
])('discards the cache of another %s', async (_name, difference) => {
  queryClient.setQueryData(['dashboard'], 'cached');

  const restoredClient = await saveAndRestore({ reader: { ...owner, ...difference } });

  expect(restoredClient.getQueryData(['dashboard'])).toBeUndefined();
});

test('writes nothing after sign-out', async () => {
  queryClient.setQueryData(['dashboard'], 'cached');

  const restoredClient = await saveAndRestore({ writer: { ...owner, isSignedIn: () => false } });

  expect(restoredClient.getQueryData(['dashboard'])).toBeUndefined();
});

test('keeps the 80 most recently updated queries', async () => {
  for (let index = 1; index <= 100; index += 1) {
    queryClient.setQueryData(['receipts', index], index, { updatedAt: index });
  }

  const queries = (await saveAndRestore()).getQueryCache().getAll();

  expect([queries.length, Math.min(...queries.map(query => query.state.data))]).toEqual([80, 21]);
});

test('keeps the first two pages of a list', async () => {
  queryClient.setQueryData(['receipts'], { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] });

  const restoredClient = await saveAndRestore();

  expect(restoredClient.getQueryData(['receipts'])).toEqual({
    pages: [1, 2],
    pageParams: [null, 'a'],
  });
});

test('omits a query that exceeds the size limit', async () => {
  queryClient.setQueryData(['reports'], 'x'.repeat(700_000));
  queryClient.setQueryData(['dashboard'], 'cached');

  const restoredClient = await saveAndRestore();

  expect(restoredClient.getQueriesData({})).toEqual([[['dashboard'], 'cached']]);
});
