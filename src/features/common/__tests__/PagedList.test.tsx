import { screen } from '@testing-library/react-native';

import { PagedList, StackScreen } from '..';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { api } from '../../../core/api';
import { usePagedQuery } from '../../../core/queries';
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
