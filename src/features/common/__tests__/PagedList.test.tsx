import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PagedList, StackScreen } from '..';
import { advanceTime } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { api } from '../../../core/api';
import { invalidateRoots, usePagedQuery } from '../../../core/queries';
import { Text } from '../../../ui';

function ListScreen() {
  const query = usePagedQuery({
    queryKey: ['receipts'],
    fetchPage: cursor => api.get('/receipts', { query: { cursor } }),
  });
  return (
    <StackScreen scrollable={false} queries={[query]}>
      <PagedList
        query={query}
        renderItem={item => <Text>Row {item.id}</Text>}
        empty={<Text>No rows</Text>}
      />
    </StackScreen>
  );
}

test('shows the empty state', async () => {
  renderScreen(<ListScreen />, { routes: { 'GET /receipts': { items: [], nextCursor: null } } });

  expect(await screen.findByText('No rows')).toBeOnTheScreen();
});

test('loads the next page when the end is in view', async () => {
  const getPage = ({ query }) =>
    query.cursor === 'after-1'
      ? { items: [{ id: '2' }], nextCursor: null }
      : { items: [{ id: '1' }], nextCursor: 'after-1' };

  renderScreen(<ListScreen />, { routes: { 'GET /receipts': getPage } });

  expect(await screen.findByText('Row 2')).toBeOnTheScreen();
});

test('mounts only the visible rows of 5,000', async () => {
  const items = Array.from({ length: 5000 }, (_, index) => ({ id: String(index) }));

  renderScreen(<ListScreen />, { routes: { 'GET /receipts': { items, nextCursor: null } } });

  expect((await screen.findAllByText(/^Row/)).length).toBeLessThan(30);
});

describe('with many loaded pages', () => {
  function createPage(pageIndex) {
    const items = Array.from({ length: 50 }, (_, index) => ({ id: `${pageIndex}-${index}` }));
    return { items, nextCursor: String(pageIndex + 1) };
  }

  async function renderPages(pageCount) {
    const rendered = renderScreen(<ListScreen />, {
      routes: { 'GET /receipts': ({ query }) => createPage(Number(query.cursor ?? 0)) },
    });
    await advanceTime(500);
    const pageIndexes = Array.from({ length: pageCount }, (_, index) => index);
    rendered.queryClient.setQueryData(['receipts'], {
      pages: pageIndexes.map(createPage),
      pageParams: pageIndexes.map(index => (index === 0 ? null : String(index))),
    });
    await advanceTime(500);
    rendered.requests.length = 0;
    return rendered;
  }

  test.each([
    [5, 5],
    [100, 0],
  ])('an event on a list of %i pages sends %i requests', async (pageCount, expectedCount) => {
    const { emitServerEvent, requests } = await renderPages(pageCount);

    emitServerEvent({ type: 'receipt.created' });
    await advanceTime(1000);

    expect(requests).toHaveLength(expectedCount);
  });

  test('a write refetches every page, so that the user sees their own change', async () => {
    const { queryClient, requests } = await renderPages(8);

    await act(() => invalidateRoots(queryClient, ['receipts']));

    expect(requests).toHaveLength(8);
  });

  test('scrolling back to the start of 100 pages refetches the first five', async () => {
    const { requests } = await renderPages(100);

    fireEvent(screen.UNSAFE_getByType(FlashList), 'startReached');
    await advanceTime(1000);

    expect(requests.map(({ query }) => query.cursor)).toEqual([undefined, '1', '2', '3', '4']);
  });

  test('closing the screen keeps five of 100 pages', async () => {
    const { queryClient } = await renderPages(100);

    screen.unmount();

    expect(queryClient.getQueryData(['receipts']).pages).toHaveLength(5);
  });
});
