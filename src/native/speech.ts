import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { SpeechService } from '../core/platform';

const ANSWER_LANGUAGE = 'en-US';

interface Utterance {
  /** Settles when the engine reports the end, or when `resolve` or `reject` is called. */
  completion: Promise<void>;
  resolve(): void;
  reject(error: unknown): void;
}

/** Observes the next utterance that the engine starts. */
function observeUtterance(): Utterance {
  let resolve = () => {};
  let reject: Utterance['reject'] = () => {};
  const outcome = new Promise<void>((resolveOutcome, rejectOutcome) => {
    resolve = resolveOutcome;
    reject = rejectOutcome;
  });

  // Android derives utterance ids from the text, so an id cannot tell a replay from the utterance
  // that it interrupts. The order of events can: the interrupted one ends before this one starts.
  let hasStarted = false;
  const subscriptions = [
    Tts.addListener('tts-start', () => (hasStarted = true)),
    Tts.addListener('tts-finish', () => hasStarted && resolve()),
    Tts.addListener('tts-cancel', () => hasStarted && resolve()),
  ];
  // The iOS module has no tts-error event, and subscribing to an unsupported event is an error.
  if (Platform.OS === 'android') {
    subscriptions.push(
      Tts.addListener('tts-error', ({ utteranceId }) =>
        reject(new Error(`Speech engine failed: utteranceId=${utteranceId}`)),
      ),
    );
  }

  const completion = outcome.finally(() => subscriptions.forEach(item => item.remove()));
  return { completion, resolve, reject };
}

async function prepareEngine(): Promise<void> {
  await Tts.getInitStatus();
  await Tts.stop(false);
  // The user asked for sound, so the volume buttons apply and the silent switch does not.
  await Tts.setIgnoreSilentSwitch('ignore');
  // Without an English voice, the device's default voice reads the text.
  await Tts.setDefaultLanguage(ANSWER_LANGUAGE).catch(() => {});
}

export function createSpeechService(): SpeechService {
  let currentUtterance: Utterance | null = null;

  async function startUtterance(utterance: Utterance, text: string): Promise<void> {
    await prepareEngine();
    if (currentUtterance === utterance) {
      await Tts.speak(text);
    }
  }

  return {
    async speak(text) {
      currentUtterance?.resolve();
      const utterance = observeUtterance();
      currentUtterance = utterance;
      startUtterance(utterance, text).catch(utterance.reject);
      try {
        await utterance.completion;
      } finally {
        if (currentUtterance === utterance) {
          currentUtterance = null;
        }
      }
    },
    async stop() {
      if (currentUtterance === null) {
        return;
      }
      currentUtterance.resolve();
      currentUtterance = null;
      // Android rejects every other call until its engine is initialized.
      await Tts.getInitStatus();
      await Tts.stop(false);
    },
  };
}
