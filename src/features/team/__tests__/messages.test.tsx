import { screen } from '@testing-library/react-native';

import { teamFixtures } from '../../../../dev/fixtures/team.fixtures';
import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { MessagesScreen } from '../../../screens/manager/MessagesScreen';

const { message } = teamFixtures;
const FAILING_ROUTES = { 'POST /messages': createErrorResponse(500, 'internal_error') };

function renderMessages(routes = {}) {
  const { getRequests } = renderScreen(<MessagesScreen />, {
    role: 'manager',
    routes: { 'GET /messages': { items: [message] }, 'POST /messages': message, ...routes },
  });
  return { getSentIds: () => getRequests('POST /messages').map(({ body }) => body.id) };
}

async function sendMessage(text) {
  await fillFields({ Message: text });
  await pressButton('Send to team');
}

test('shows when a message was sent', async () => {
  renderMessages();

  expect(await screen.findByText('Yesterday, 8:40 AM')).toBeOnTheScreen();
});

test('clears the composer after sending', async () => {
  renderMessages();

  await sendMessage('We close at 5');

  expect(await screen.findByText('0/280')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Write a message first'],
  ['a'.repeat(281), 'Use 280 characters or fewer'],
])('rejects invalid text %#', async (text, expectedError) => {
  const { getSentIds } = renderMessages();

  await sendMessage(text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getSentIds()).toEqual([]);
});

test('a retry of the same text reuses the id', async () => {
  const { getSentIds } = renderMessages(FAILING_ROUTES);

  await sendMessage('We close at 5');
  await pressButton('Send to team');

  const [firstId, secondId] = getSentIds();
  expect(secondId).toBe(firstId);
});

test('text edited after a failure gets a new id', async () => {
  const { getSentIds } = renderMessages(FAILING_ROUTES);

  await sendMessage('We close at 5');
  await sendMessage('We close at 6');

  expect(new Set(getSentIds()).size).toBe(2);
});

test('the same text sent twice makes two messages', async () => {
  const { getSentIds } = renderMessages();

  await sendMessage('We close at 5');
  await sendMessage('We close at 5');

  expect(new Set(getSentIds()).size).toBe(2);
});
