import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { turnFixtures } from '../../../../dev/fixtures/assistant.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { AssistantScreen } from '../../../screens/manager/AssistantScreen';

const { ranking, clarification } = turnFixtures;

async function renderAnswers() {
  let navigation;
  function ScreenWithNavigation() {
    navigation = useNavigation();
    return <AssistantScreen />;
  }
  const { services } = renderScreen(<ScreenWithNavigation />, {
    role: 'manager',
    routes: { 'GET /assistant/turns': { items: [ranking, clarification], nextCursor: null } },
  });
  await screen.findByText(ranking.answer);
  return { speech: services.speech, navigation };
}

/** Presses the first button with `name`, which belongs to the newest such answer. */
async function pressFirstButton(name) {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]));
}

async function setAppState(state) {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

test('reads the spoken form of an answer', async () => {
  const { speech } = await renderAnswers();

  await pressFirstButton('Read aloud');

  expect(speech.spokenTexts).toEqual([
    'Priya Nair had the highest net sales last week: 612 dollars.',
  ]);
  expect(speech.isSpeaking).toBe(true);
});

test('stops on a second tap', async () => {
  const { speech } = await renderAnswers();
  await pressFirstButton('Read aloud');

  await pressFirstButton('Stop reading');

  expect(speech.isSpeaking).toBe(false);
  expect(screen.queryByRole('button', { name: 'Stop reading' })).toBeNull();
});

test('replaces one answer with another', async () => {
  const { speech } = await renderAnswers();
  await pressFirstButton('Read aloud');

  await pressFirstButton('Read aloud');

  expect(speech.spokenTexts).toEqual([ranking.spokenText, clarification.spokenText]);
  expect(speech.isSpeaking).toBe(true);
  expect(screen.getAllByRole('button', { name: 'Stop reading' })).toHaveLength(1);
});

test('stops when the screen closes', async () => {
  const { speech, navigation } = await renderAnswers();
  await pressFirstButton('Read aloud');

  await act(async () => navigation.goBack());

  expect(speech.isSpeaking).toBe(false);
});

test('stops when another screen opens on top', async () => {
  const { speech, navigation } = await renderAnswers();
  await pressFirstButton('Read aloud');

  await act(async () => navigation.push('Previous'));

  expect(speech.isSpeaking).toBe(false);
});

test('stops in the background', async () => {
  const { speech } = await renderAnswers();
  await pressFirstButton('Read aloud');

  await setAppState('background');

  expect(speech.isSpeaking).toBe(false);
});

test('does not resume on returning to the foreground', async () => {
  const { speech } = await renderAnswers();
  await pressFirstButton('Read aloud');
  await setAppState('background');

  await setAppState('active');

  expect(speech.spokenTexts).toHaveLength(1);
});

test('resets the button when speech ends', async () => {
  const { speech } = await renderAnswers();
  await pressFirstButton('Read aloud');

  await act(async () => speech.finishUtterance());

  expect(screen.queryByRole('button', { name: 'Stop reading' })).toBeNull();
});

test('says so when the phone cannot speak', async () => {
  const { speech } = await renderAnswers();
  speech.speak = () => Promise.reject(new Error('No speech engine'));

  await pressFirstButton('Read aloud');

  expect(await screen.findByText('This phone can’t read aloud right now.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Stop reading' })).toBeNull();
});
