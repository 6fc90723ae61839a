import { useState, type ReactElement } from 'react';

import { EqualColumns } from '../../../ui';
import { OfflineHint, WriteButton } from '../../common';
import type { ReviewAction, Timecard } from '../timecards.service';
import { isFlagged } from '../timecardText';
import { CorrectTimecardSheet } from './CorrectTimecardSheet';
import { ReviewTimecardSheet } from './ReviewTimecardSheet';

interface TimecardActionsProps {
  timecard: Timecard;
  onSaved: (timecard: Timecard) => void;
}

export function TimecardActions({ timecard, onSaved }: TimecardActionsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<ReviewAction | 'correct' | null>(null);
  const canConfirm = isFlagged(timecard) && timecard.clockOut !== null;
  const sheetProps = {
    timecard,
    onClose: () => setOpenSheet(null),
    onSaved: (savedTimecard: Timecard) => {
      setOpenSheet(null);
      onSaved(savedTimecard);
    },
  };

  return (
    <>
      <EqualColumns>
        <WriteButton
          label="Delete"
          variant="danger"
          offlineMessage={null}
          onPress={() => setOpenSheet('delete')}
        />
        {canConfirm && (
          <WriteButton
            label="Confirm"
            variant="secondary"
            offlineMessage={null}
            onPress={() => setOpenSheet('confirm')}
          />
        )}
        <WriteButton
          label="Correct"
          offlineMessage={null}
          onPress={() => setOpenSheet('correct')}
        />
      </EqualColumns>
      <OfflineHint message="Reconnect to change this timecard" />
      {openSheet === 'correct' && <CorrectTimecardSheet {...sheetProps} />}
      {(openSheet === 'confirm' || openSheet === 'delete') && (
        <ReviewTimecardSheet {...sheetProps} action={openSheet} />
      )}
    </>
  );
}
