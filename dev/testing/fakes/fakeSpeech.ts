import type { SpeechService } from '../../../src/core/platform';

export interface FakeSpeech extends SpeechService {
  spokenTexts: string[];
  isSpeaking: boolean;
  /** Ends the current utterance as the speech engine does after the last word. */
  finishUtterance(): void;
}

export function createFakeSpeech(): FakeSpeech {
  let resolveUtterance = () => {};

  const speech: FakeSpeech = {
    spokenTexts: [],
    isSpeaking: false,
    finishUtterance() {
      speech.isSpeaking = false;
      resolveUtterance();
    },
    speak(text) {
      speech.finishUtterance();
      speech.spokenTexts.push(text);
      speech.isSpeaking = true;
      return new Promise(resolve => {
        resolveUtterance = resolve;
      });
    },
    stop: async () => speech.finishUtterance(),
  };
  return speech;
}
