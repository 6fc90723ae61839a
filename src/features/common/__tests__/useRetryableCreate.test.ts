import { renderHook } from '@testing-library/react-native';

import { useRetryableCreate } from '../useRetryableCreate';

const LOST_RESPONSE = new Error('The request timed out');

/** The first create request loses its response. */
function renderCreate(getImmutableValues) {
  const create = jest.fn(async () => 'created').mockRejectedValueOnce(LOST_RESPONSE);
  const update = jest.fn(async () => 'updated');
  const { result } = renderHook(() => useRetryableCreate(create, update, getImmutableValues));
  return { create, update, submit: values => result.current(values).catch(() => 'failed') };
}

test('a retry with the same values sends no update', async () => {
  const { submit } = renderCreate();
  await submit({ pin: '4826' });

  expect(await submit({ pin: '4826' })).toBe('created');
});

test('a return to the first values after a failed update sends an update', async () => {
  const { submit, update } = renderCreate();
  update.mockRejectedValueOnce(LOST_RESPONSE);
  await submit({ pin: '4826' });
  await submit({ pin: '4827' });

  expect(await submit({ pin: '4826' })).toBe('updated');
});

test('a changed immutable value gets a new id', async () => {
  const { create, submit } = renderCreate(({ userId }) => ({ userId }));

  await submit({ userId: 'maya' });
  await submit({ userId: 'dana' });

  const [[firstId], [secondId]] = create.mock.calls;
  expect(secondId).not.toBe(firstId);
});
