import type { ReactElement } from 'react';

import { ProgressBar } from '../../../ui';
import type { BonusProgress } from '../bonuses.service';

export function BonusProgressBar({
  label,
  progress,
}: {
  label: string;
  progress: BonusProgress;
}): ReactElement {
  return (
    <ProgressBar
      label={label}
      fraction={progress.percent / 100}
      color={progress.earnedDate ? 'success' : 'accent'}
    />
  );
}
