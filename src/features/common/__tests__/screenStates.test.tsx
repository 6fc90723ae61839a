import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { QueryState, StackScreen } from '..';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import {
  createErrorResponse,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../dev/testing/stubApi';
import { api } from '../../../core/api';
import { Text } from '../../../ui';

function NameScreen() {
  const query = useQuery({ queryKey: ['me'], queryFn: () => api.get('/me') });
  return (
    <StackScreen title="Name" queries={[query]}>
      <QueryState query={query} skeleton={null}>
        {user => <Text>{user.name}</Text>}
      </QueryState>
    </StackScreen>
  );
}

async function renderLoadedScreen() {
  const view = renderScreen(<NameScreen />, { routes: { 'GET /me': { name: 'Maya' } } });
  await screen.findByText('Maya');
  return view;
}

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

test('shows the skeleton during the first load', async () => {
  renderScreen(<NameScreen />, { routes: { 'GET /me': PENDING_RESPONSE } });

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('Try again loads the data after an error', async () => {
  const { stub } = renderScreen(<NameScreen />, {
    routes: { 'GET /me': createErrorResponse(500, 'internal_error') },
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  stub({ 'GET /me': { name: 'Maya' } });
  fireEvent.press(retryButton);

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('says so when offline without cached data', async () => {
  renderScreen(<NameScreen />, { routes: { 'GET /me': NETWORK_FAILURE } });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('keeps the data and shows its time after a refresh times out', async () => {
  const { stub } = await renderLoadedScreen();

  stub({ 'GET /me': NETWORK_FAILURE });
  await pullToRefresh();

  expect(await screen.findByText('Offline – updated 14:41')).toBeOnTheScreen();
  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

test('reports a refresh that the server failed', async () => {
  const { stub } = await renderLoadedScreen();

  stub({ 'GET /me': createErrorResponse(500, 'internal_error') });
  await pullToRefresh();

  expect(await screen.findByText('Couldn’t refresh. Please try again.')).toBeOnTheScreen();
});

test('the banner adds the date when the data is not from today', async () => {
  const { queryClient, setIsOnline } = await renderLoadedScreen();

  queryClient.setQueryData(['me'], { name: 'Maya' }, { updatedAt: Date.now() - 24 * 60 * 60_000 });
  setIsOnline(false);

  expect(await screen.findByText('Offline – updated Jan 7, 14:41')).toBeOnTheScreen();
});

test('hides cached data once the server denies access to it', async () => {
  const { stub } = await renderLoadedScreen();

  stub({ 'GET /me': createErrorResponse(403, 'forbidden') });
  await pullToRefresh();

  expect(await screen.findByText('You don’t have access to this.')).toBeOnTheScreen();
});

test('the header shows the title of the screen', async () => {
  await renderLoadedScreen();

  expect(screen.getByRole('heading', { name: 'Name' })).toBeOnTheScreen();
});
