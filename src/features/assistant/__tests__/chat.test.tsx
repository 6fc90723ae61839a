import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { turnFixtures } from '../../../../dev/fixtures/assistant.fixtures';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse, PENDING_RESPONSE } from '../../../../dev/testing/stubApi';
import { AssistantScreen } from '../../../screens/manager/AssistantScreen';

const { ranking, clarification } = turnFixtures;
const UNAVAILABLE = createErrorResponse(503, 'service_unavailable');

/** The stubs keep a history, and answer every question with `ranking`. */
function renderChat({ turns = [], routes = {}, isOnline = true } = {}) {
  const history = [...turns];
  function answerQuestion({ body }) {
    history.unshift({ ...ranking, ...body });
    return history[0];
  }
  const rendered = renderScreen(<AssistantScreen />, {
    role: 'manager',
    isOnline,
    routes: {
      'GET /assistant/turns': () => ({ items: [...history], nextCursor: null }),
      'POST /assistant': answerQuestion,
      ...routes,
    },
  });
  return { ...rendered, answerQuestion };
}

function getInput() {
  return screen.getByLabelText('Ask about your store');
}

async function sendQuestion(question) {
  await screen.findByText('What would you like to know?');
  fireEvent.changeText(getInput(), question);
  await pressButton('Send');
}

test('shows the answer to a question', async () => {
  renderChat();

  await sendQuestion('Who led last week?');

  expect(await screen.findByText(ranking.answer)).toBeOnTheScreen();
});

test('clears the input after sending', async () => {
  renderChat();

  await sendQuestion('Who led last week?');

  await screen.findByText(ranking.answer);
  expect(getInput()).toHaveDisplayValue('');
});

test('shows the question while its answer is pending', async () => {
  renderChat({ routes: { 'POST /assistant': PENDING_RESPONSE } });

  await sendQuestion('Who led last week?');

  expect(await screen.findByText('Looking that up…')).toBeOnTheScreen();
  expect(screen.getByText('Who led last week?')).toBeOnTheScreen();
});

test('disables Send while an answer is pending', async () => {
  renderChat({ routes: { 'POST /assistant': PENDING_RESPONSE } });
  await sendQuestion('Who led last week?');
  await screen.findByText('Looking that up…');

  fireEvent.changeText(getInput(), 'And this week?');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('disables Send for a blank question', async () => {
  renderChat();
  await screen.findByText('What would you like to know?');

  fireEvent.changeText(getInput(), '   ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('disables Send while offline', async () => {
  renderChat({ turns: [ranking], isOnline: false });
  await screen.findByText(ranking.answer);

  fireEvent.changeText(getInput(), 'And this week?');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Reconnect to ask a question')).toBeOnTheScreen();
});

test('limits a question to 500 characters', async () => {
  renderChat();
  await screen.findByText('What would you like to know?');

  fireEvent.changeText(getInput(), 'a'.repeat(480));

  expect(getInput()).toHaveProp('maxLength', 500);
  expect(screen.getByText('480 of 500 characters')).toBeOnTheScreen();
});

test('sends a suggested question', async () => {
  const { getRequests } = renderChat();

  await pressButton('Who works tomorrow?');

  await screen.findByText(ranking.answer);
  expect(getRequests('POST /assistant')[0].body).toMatchObject({ question: 'Who works tomorrow?' });
});

test('offers the candidates of an ambiguous name', async () => {
  renderChat({ turns: [clarification] });

  expect(await screen.findByRole('button', { name: 'Jordan Lee' })).toBeOnTheScreen();
});

test('keeps the question after a failure', async () => {
  renderChat({ routes: { 'POST /assistant': UNAVAILABLE } });

  await sendQuestion('Who led last week?');

  expect(await screen.findByText('Assistant unavailable, try again')).toBeOnTheScreen();
  expect(screen.getByText('Who led last week?')).toBeOnTheScreen();
});

test('retries a failed question under the same id', async () => {
  const { getRequests, stub, answerQuestion } = renderChat({
    routes: { 'POST /assistant': UNAVAILABLE },
  });
  await sendQuestion('Who led last week?');
  await screen.findByText('Assistant unavailable, try again');
  stub({ 'POST /assistant': answerQuestion });

  await pressButton('Try again');

  await screen.findByText(ranking.answer);
  const [firstRequest, secondRequest] = getRequests('POST /assistant');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('drops the failure when the history shows that the question was answered', async () => {
  const { getRequests, answerQuestion, emitServerEvent } = renderChat({
    routes: { 'POST /assistant': UNAVAILABLE },
  });
  await sendQuestion('Who led last week?');
  await screen.findByText('Assistant unavailable, try again');
  answerQuestion(getRequests('POST /assistant')[0]);

  emitServerEvent({ type: 'resync' });

  await screen.findByText(ranking.answer);
  expect(screen.queryByText('Assistant unavailable, try again')).toBeNull();
});

test('explains the rate limit', async () => {
  renderChat({ routes: { 'POST /assistant': createErrorResponse(429, 'rate_limited') } });

  await sendQuestion('Who led last week?');

  expect(await screen.findByText(/^That’s a lot of questions/)).toBeOnTheScreen();
});

test('shows the rows of a ranking and how many are left out', async () => {
  renderChat({ turns: [ranking] });

  expect(await screen.findByText('$448.00')).toBeOnTheScreen();
  expect(screen.getByText('and 3 more')).toBeOnTheScreen();
});

test('labels turns with the day on which they were asked', async () => {
  renderChat({ turns: [ranking, clarification] });

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('loads older turns', async () => {
  const getPage = ({ query }) =>
    query.cursor === 'older'
      ? { items: [clarification], nextCursor: null }
      : { items: [ranking], nextCursor: 'older' };
  renderChat({ routes: { 'GET /assistant/turns': getPage } });

  await pressButton('Show more');

  expect(await screen.findByText(clarification.answer)).toBeOnTheScreen();
});

const dates = { startDate: '2026-12-28', endDate: '2027-01-03' };

test.each([
  ['report', 'Open report', 'Reports', { type: 'staff-hours', ...dates }],
  ['payroll', 'Open payroll', 'Payroll', { date: '2026-12-28' }],
  ['timecards', 'Open timecards', 'Timecards', { date: '2026-12-28' }],
  ['sales', 'Open receipts', 'Sales', dates],
  ['voids', 'Open receipts', 'Sales', { ...dates, status: 'voided' }],
  ['bonuses', 'Open bonuses', 'BonusRules', undefined],
  ['approvals', 'Open approvals', 'Tabs', { screen: 'Approvals' }],
  ['timeOff', 'Open time off', 'Tabs', { screen: 'Schedule', params: { section: 'timeOff' } }],
  [
    'schedule',
    'Open schedule',
    'Tabs',
    { screen: 'Schedule', params: { date: '2026-12-28', section: 'shifts' } },
  ],
])('opens the screen of a %s link', async (linkedScreen, label, name, params) => {
  const link = { ...ranking.link, screen: linkedScreen };
  const { openedRoutes } = renderChat({ turns: [{ ...ranking, link }] });

  await pressButton(label);

  await waitFor(() => expect(openedRoutes).toEqual([{ name, params }]));
});
