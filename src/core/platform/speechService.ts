export interface SpeechService {
  /**
   * Interrupts any current utterance and reads `text` aloud. Resolves when the utterance finishes
   * or is interrupted, and rejects when the device cannot speak.
   */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}
