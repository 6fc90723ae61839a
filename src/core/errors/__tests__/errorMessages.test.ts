import { ApiError, getErrorMessage } from '..';

test("prefers the feature's wording for a code", () => {
  const error = new ApiError(409, { code: 'username_taken', message: 'username exists' });

  expect(getErrorMessage(error, { username_taken: 'That username is taken.' })).toBe(
    'That username is taken.',
  );
});

test('names the manager who already decided', () => {
  const error = new ApiError(409, {
    code: 'already_decided',
    message: 'decided',
    decidedByName: 'Dana Reyes',
  });

  expect(getErrorMessage(error)).toBe('Already decided by Dana Reyes');
});

test('falls back to the wording of the status for an unknown code', () => {
  const error = new ApiError(403, { code: 'new_code', message: 'role must be manager' });

  expect(getErrorMessage(error)).toBe('You don’t have access to this.');
});

test('hides the message of a programming error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
