import { flushPromises, speechModule } from './nativeModuleStubs';
import { readFileSync } from 'node:fs';
import { DeviceEventEmitter, Platform } from 'react-native';
import Tts from 'react-native-tts';
import { createSpeechService } from '../speech';

const NATIVE_SOURCE = readFileSync(
  require.resolve(
    Platform.select({
      ios: 'react-native-tts/ios/TextToSpeech/TextToSpeech.m',
      android: 'react-native-tts/android/src/main/java/net/no_mad/tts/TextToSpeechModule.java',
    }),
  ),
  'utf8',
);

let speech;

beforeEach(() => {
  speech = createSpeechService();
});

afterEach(() => speech.stop());

async function startSpeaking(text = 'Sales were 40 dollars') {
  const utterance = { status: 'pending' };
  speech.speak(text).then(
    () => (utterance.status = 'resolved'),
    () => (utterance.status = 'rejected'),
  );
  await flushPromises();
  return utterance;
}

async function emitEvents(...eventNames) {
  eventNames.forEach(name => DeviceEventEmitter.emit(name, { utteranceId: 1 }));
  await flushPromises();
}

test('passes the text to the engine', async () => {
  await startSpeaking('Maya sold the most');

  expect(speechModule.speak).toHaveBeenCalledWith('Maya sold the most', {});
});

test('stays pending while the engine speaks', async () => {
  const utterance = await startSpeaking();

  await emitEvents('tts-start');

  expect(utterance.status).toBe('pending');
});

test.each(['tts-finish', 'tts-cancel'])('resolves on %s', async eventName => {
  const utterance = await startSpeaking();

  await emitEvents('tts-start', eventName);

  expect(utterance.status).toBe('resolved');
});

test('resolves on stop', async () => {
  const utterance = await startSpeaking();

  await speech.stop();
  await flushPromises();

  expect(utterance.status).toBe('resolved');
});

test('stops the engine with the arguments of its native signature', async () => {
  await startSpeaking();
  speechModule.stop.mockClear();

  await speech.stop();

  expect(speechModule.stop.mock.calls).toEqual([Platform.select({ ios: [false], android: [] })]);
});

test('does not speak when stopped during engine initialization', async () => {
  const completion = speech.speak('Too late');

  await speech.stop();
  await completion;
  await flushPromises();

  expect(speechModule.speak).not.toHaveBeenCalled();
});

test('resolves an utterance when another one starts', async () => {
  const first = await startSpeaking();

  await startSpeaking();

  expect(first.status).toBe('resolved');
});

test('ignores the late cancel event of the interrupted utterance', async () => {
  await startSpeaking();
  await emitEvents('tts-start');
  const replay = await startSpeaking();

  await emitEvents('tts-cancel', 'tts-start');

  expect(replay.status).toBe('pending');
});

test('rejects when the engine refuses the text', async () => {
  speechModule.speak.mockRejectedValueOnce(new Error('synthesis_error'));

  await expect(speech.speak('Hello')).rejects.toThrow('synthesis_error');
});

test('speaks with the default voice when English is not installed', async () => {
  speechModule.setDefaultLanguage.mockRejectedValueOnce(new Error('lang_missing_data'));

  await startSpeaking();

  expect(speechModule.speak).toHaveBeenCalledTimes(1);
});

test('removes its listeners when the utterance ends', async () => {
  await startSpeaking();

  await emitEvents('tts-start', 'tts-finish');

  expect(DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
});

test("subscribes only to events in the platform's native source", async () => {
  const addListener = jest.spyOn(Tts, 'addListener');

  await startSpeaking();

  const eventNames = addListener.mock.calls.map(([eventName]) => eventName);
  expect(eventNames).toContain('tts-finish');
  expect(eventNames.filter(eventName => !NATIVE_SOURCE.includes(`"${eventName}"`))).toEqual([]);
});

test("calls only methods in the platform's native source", async () => {
  await startSpeaking();

  const methodNames = Object.keys(speechModule).filter(
    name => speechModule[name].mock?.calls.length > 0,
  );
  const isDeclared = name => new RegExp(`(void |METHOD\\()${name}[(:]`).test(NATIVE_SOURCE);
  expect(methodNames).toContain('speak');
  expect(methodNames.filter(name => !isDeclared(name))).toEqual([]);
});

if (Platform.OS === 'android') {
  test('rejects on tts-error', async () => {
    const utterance = await startSpeaking();

    await emitEvents('tts-error');

    expect(utterance.status).toBe('rejected');
  });
}
