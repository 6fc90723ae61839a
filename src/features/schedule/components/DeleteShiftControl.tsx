import { useState, type ReactElement } from 'react';

import { Button, EqualColumns, Notice } from '../../../ui';
import { WriteButton } from '../../common';
import { useDeleteShift } from '../useScheduleMutations';

interface DeleteShiftControlProps {
  shiftId: string;
  onDeleted: () => void;
}

/** Confirms in place, because iOS cannot dismiss a dialog and its sheet in one update. */
export function DeleteShiftControl({ shiftId, onDeleted }: DeleteShiftControlProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteShift();

  if (!isConfirming) {
    return (
      <WriteButton
        label="Delete shift"
        variant="danger"
        size="small"
        icon="trash-can-outline"
        offlineMessage={null}
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <>
      {deletion.errorMessage && <Notice tone="danger" message={deletion.errorMessage} />}
      <EqualColumns>
        <Button
          label="Keep shift"
          variant="secondary"
          size="small"
          disabled={deletion.isPending}
          onPress={() => setIsConfirming(false)}
        />
        <WriteButton
          label="Yes, delete"
          variant="dangerFilled"
          size="small"
          offlineMessage={null}
          loading={deletion.isPending}
          onPress={() => deletion.mutate(shiftId, { onSuccess: onDeleted })}
        />
      </EqualColumns>
    </>
  );
}
