import type { ReactElement } from 'react';

import { useIsOnline } from '../../../stores/connectivity.store';
import { Chip, ChipRow } from '../../../ui';

interface SuggestionsProps {
  suggestions: string[];
  wrap?: boolean;
  onSelect: (question: string) => void;
}

export function Suggestions({ suggestions, wrap, onSelect }: SuggestionsProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <ChipRow wrap={wrap} role="group" aria-label="Suggested questions">
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion}
          label={suggestion}
          disabled={!isOnline}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
