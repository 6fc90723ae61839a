import { createFakeSpeech, type FakeSpeech } from '../../testing/fakes/fakeSpeech';

const MILLISECONDS_PER_CHARACTER = 70;
const MINIMUM_DURATION_MS = 5000;

/** Returns the function that cancels playback without calling `onEnd`. */
function startPlayback(text: string, onEnd: () => void): () => void {
  // Headless Chromium has no voices, so a timer stands in for the length of the utterance.
  if (speechSynthesis.getVoices().length === 0) {
    const durationMs = Math.max(MINIMUM_DURATION_MS, text.length * MILLISECONDS_PER_CHARACTER);
    const timer = setTimeout(onEnd, durationMs);
    return () => clearTimeout(timer);
  }

  const utterance = new SpeechSynthesisUtterance(text);
  utterance.onend = onEnd;
  speechSynthesis.speak(utterance);
  return () => {
    utterance.onend = null;
    speechSynthesis.cancel();
  };
}

export function createPreviewSpeech(): FakeSpeech {
  const speech = createFakeSpeech();
  const { speak, finishUtterance } = speech;
  let cancelPlayback = () => {};

  speech.finishUtterance = () => {
    cancelPlayback();
    finishUtterance();
  };
  speech.speak = text => {
    const utterance = speak(text);
    cancelPlayback = startPlayback(text, speech.finishUtterance);
    return utterance;
  };
  // Chromium starts loading voices on the first call.
  speechSynthesis.getVoices();
  return speech;
}
