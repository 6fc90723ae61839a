import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../../core/services';
import { showToast, useIsForeground } from '../common';
import type { AssistantTurn } from './assistant.service';

interface ReadAloud {
  speakingTurnId: string | undefined;
  /** Reads `turn` in place of any other, or stops if it is being read. */
  toggleSpeech: (turn: AssistantTurn) => void;
}

/** Speech also stops when the screen loses focus or the app moves to the background. */
export function useReadAloud(): ReadAloud {
  const { speech } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [speakingTurn, setSpeakingTurn] = useState<AssistantTurn>();

  if (speakingTurn && !(isFocused && isForeground)) {
    setSpeakingTurn(undefined);
  }

  useEffect(() => {
    if (!speakingTurn) {
      return;
    }
    // `speak` also settles when it is interrupted, which must not reset the next turn's button.
    let isInterrupted = false;
    speech
      .speak(speakingTurn.spokenText)
      .catch(() => showToast('error', 'This phone can’t read aloud right now.'))
      .then(() => !isInterrupted && setSpeakingTurn(undefined));

    return () => {
      isInterrupted = true;
      // A failure means that the engine is not running, so there is nothing to stop.
      speech.stop().catch(() => undefined);
    };
  }, [speakingTurn, speech]);

  return {
    speakingTurnId: speakingTurn?.id,
    toggleSpeech: turn => setSpeakingTurn(current => (current?.id === turn.id ? undefined : turn)),
  };
}
