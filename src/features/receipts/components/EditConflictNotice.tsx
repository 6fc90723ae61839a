import type { ReactElement } from 'react';

import { Button, EqualColumns, Notice } from '../../../ui';
import { useFormatters } from '../../common';
import { describeHistoryEntry } from '../historyText';
import type { Receipt } from '../receipts.types';

interface EditConflictNoticeProps {
  /** The newer version. */
  receipt: Receipt;
  onKeepEdits: () => void;
  onLoadLatest: () => void;
}

/** Makes the manager choose before their edit can overwrite someone else's. */
export function EditConflictNotice({
  receipt,
  onKeepEdits,
  onLoadLatest,
}: EditConflictNoticeProps): ReactElement {
  const { formatMoney } = useFormatters();
  const latestEdit = receipt.history.find(entry => entry.action === 'edited');
  const editText = latestEdit ? describeHistoryEntry(latestEdit) : 'This receipt changed';

  return (
    <>
      <Notice
        tone="warning"
        message={`${editText} while you were editing. Their total is ${formatMoney(receipt.total)}. Your edits would replace theirs.`}
      />
      <EqualColumns>
        <Button label="Use theirs" variant="secondary" size="small" onPress={onLoadLatest} />
        <Button label="Keep mine" variant="secondary" size="small" onPress={onKeepEdits} />
      </EqualColumns>
    </>
  );
}
