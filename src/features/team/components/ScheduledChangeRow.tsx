import { useState, type ReactElement } from 'react';

import { ListRow } from '../../../ui';
import {
  useFormatters,
  WriteConfirmDialog,
  WriteIconButton,
  type WriteMutation,
} from '../../common';

interface ScheduledChangeRowProps<Result, Variables> {
  title: string;
  effectiveDate: string;
  mutation: WriteMutation<Result, Variables>;
  /** The values in force before `effectiveDate`. Saving them for that date cancels the change. */
  revertVariables: Variables;
}

/** A pay change that has not started yet, with a button that cancels it. */
export function ScheduledChangeRow<Result, Variables>({
  title,
  effectiveDate,
  mutation,
  revertVariables,
}: ScheduledChangeRowProps<Result, Variables>): ReactElement {
  const { formatDate } = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const dateText = formatDate(effectiveDate, 'weekday');

  return (
    <>
      <ListRow
        icon="calendar-clock-outline"
        title={title}
        subtitle={`Starts ${dateText}`}
        accessory={
          <WriteIconButton
            icon="close"
            label={`Cancel the change on ${dateText}`}
            onPress={() => setIsDialogOpen(true)}
          />
        }
      />
      {isDialogOpen && (
        <WriteConfirmDialog
          isDestructive
          title="Cancel this change?"
          message={`Pay won’t change on ${dateText}.`}
          confirmLabel="Cancel change"
          cancelLabel="Keep it"
          mutation={mutation}
          variables={revertVariables}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
