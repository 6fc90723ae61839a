import { describeError } from '../describeError';

const FRAME = '    at formatMoney (address at index.android.bundle:1:5120)';

function createError(message: string, frames = FRAME) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n${frames}`;
  return error;
}

test('keeps the class name and frames, and drops the message', () => {
  expect(describeError(createError('Cannot parse "Maya Chen"'))).toEqual({
    errorName: 'TypeError',
    stack: FRAME,
  });
});

test('drops a line of the message that looks like a frame', () => {
  expect(describeError(createError('Lives\n    at 12 Elm Street')).stack).toBe(FRAME);
});

test('replaces a name that is not a class name', () => {
  const error = Object.assign(createError('Failed'), { name: 'maya@example.com' });

  expect(describeError(error).errorName).toBe('UnknownError');
});

test('keeps nothing of a thrown value that is not an Error', () => {
  expect(describeError('Maya Chen')).toEqual({ errorName: 'UnknownError', stack: '' });
});

test('appends the component stack', () => {
  expect(describeError(createError('Failed'), '\n    at BonusCard').stack).toBe(
    `${FRAME}\nComponents:\n    at BonusCard`,
  );
});

test('truncates the stack to 20,000 characters', () => {
  expect(describeError(createError('Overflow', `${FRAME}\n`.repeat(1_000))).stack).toHaveLength(
    20_000,
  );
});
