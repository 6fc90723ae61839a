import type { ReactElement } from 'react';

import { formatCompactTime } from '../../../core/format';
import { Chip, ChipRow, Stack, Text } from '../../../ui';
import type { ShiftSuggestion } from '../schedule.service';
import { formatShiftTimes } from '../scheduleText';

interface RecentTimesProps {
  suggestions: ShiftSuggestion[];
  startTime: string;
  endTime: string;
  onSelect: (suggestion: ShiftSuggestion) => void;
}

export function RecentTimes({
  suggestions,
  startTime,
  endTime,
  onSelect,
}: RecentTimesProps): ReactElement | null {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <Text variant="label">Recent times</Text>
      <ChipRow role="radiogroup" aria-label="Recent times">
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion.startTime + suggestion.endTime}
            role="radio"
            label={[suggestion.startTime, suggestion.endTime].map(formatCompactTime).join(' – ')}
            aria-label={formatShiftTimes([suggestion])}
            isSelected={suggestion.startTime === startTime && suggestion.endTime === endTime}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
