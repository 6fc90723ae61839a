import { fireEvent, screen } from '@testing-library/react-native';

import { useWriteMutation, WriteButton } from '..';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { api } from '../../../core/api';
import { Button } from '../../../ui';

function SaveAction({ as: ButtonComponent = WriteButton }) {
  const save = useWriteMutation({
    mutationFn: () => api.patch('/me', { body: {} }),
    invalidates: ['me'],
    successMessage: 'Saved',
    errorMessages: { name_taken: 'That name is taken.' },
  });
  return <ButtonComponent label="Save" offlineMessage="Reconnect to save" onPress={save.mutate} />;
}

async function pressSave() {
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
}

test('WriteButton is disabled with its message while offline', async () => {
  renderScreen(<SaveAction />, { isOnline: false });

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Reconnect to save')).toBeOnTheScreen();
});

test('a write attempted offline is neither sent nor queued', async () => {
  const { requests, setIsOnline } = renderScreen(<SaveAction as={Button} />, { isOnline: false });

  await pressSave();
  await screen.findByText(/^Can’t reach Salonside/);
  setIsOnline(true);

  expect(requests).toEqual([]);
});

test('a successful write invalidates its query roots', async () => {
  const { queryClient } = renderScreen(<SaveAction />, { routes: { 'PATCH /me': {} } });
  queryClient.setQueryData(['me'], {});

  await pressSave();
  await screen.findByText('Saved');

  expect(queryClient.getQueryState(['me']).isInvalidated).toBe(true);
});

test("a failed write shows the feature's wording", async () => {
  renderScreen(<SaveAction />, { routes: { 'PATCH /me': createErrorResponse(409, 'name_taken') } });

  await pressSave();

  expect(await screen.findByText('That name is taken.')).toBeOnTheScreen();
});
