import { uncaughtErrors } from '../uncaughtErrors';

const error = new TypeError('undefined is not a function');
const defaultHandler = jest.fn();

beforeEach(() => {
  defaultHandler.mockClear();
  ErrorUtils.setGlobalHandler(defaultHandler);
});

function raiseFatalError() {
  ErrorUtils.getGlobalHandler()(error, true);
}

test('delays the default handler until the listener has finished', async () => {
  uncaughtErrors.subscribe(() => new Promise(resolve => setTimeout(resolve, 200)));

  raiseFatalError();
  await jest.advanceTimersByTimeAsync(199);
  expect(defaultHandler).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(defaultHandler.mock.calls).toEqual([[error, true]]);
});

test('calls the default handler after 1 second when the listener hangs', async () => {
  uncaughtErrors.subscribe(() => new Promise(() => undefined));

  raiseFatalError();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(defaultHandler.mock.calls).toEqual([[error, true]]);
});

test('calls the default handler when the listener rejects', async () => {
  uncaughtErrors.subscribe(() => Promise.reject(new Error('Disk full')));

  raiseFatalError();
  await jest.advanceTimersByTimeAsync(0);

  expect(defaultHandler.mock.calls).toEqual([[error, true]]);
});

test('restores the default handler on unsubscribe', () => {
  const unsubscribe = uncaughtErrors.subscribe(async () => undefined);

  unsubscribe();

  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
