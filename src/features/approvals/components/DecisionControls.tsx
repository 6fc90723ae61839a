import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EqualColumns, Inline, Sheet, spacing, Text, TextField } from '../../../ui';
import { OfflineHint, WriteButton, type WriteMutation } from '../../common';
import type { Approval, ApprovalDecision } from '../approvals.service';
import { ViewReceiptButton } from './ViewReceiptButton';

const MAX_NOTE_LENGTH = 200;

type Decision = ApprovalDecision['decision'];

interface DecisionButtonsProps {
  productName: string;
  /** The decision whose request is in flight. */
  submittedDecision: Decision | undefined;
  onDecide: (decision: Decision) => void;
}

function DecisionButtons({
  productName,
  submittedDecision,
  onDecide,
}: DecisionButtonsProps): ReactElement {
  function getButtonProps(decision: Decision, label: string) {
    return {
      label,
      'aria-label': `${label} ${productName}`,
      offlineMessage: null,
      loading: submittedDecision === decision,
      disabled: submittedDecision !== undefined,
      onPress: () => onDecide(decision),
    };
  }

  return (
    <>
      <EqualColumns>
        <WriteButton {...getButtonProps('declined', 'Decline')} variant="secondary" />
        <WriteButton {...getButtonProps('approved', 'Approve')} icon="check" />
      </EqualColumns>
      <OfflineHint message="Reconnect to approve or decline" />
    </>
  );
}

interface DecisionControlsProps {
  approval: Approval;
  decide: WriteMutation<Approval, ApprovalDecision>;
}

/** The note is typed in a sheet, which stays above the keyboard. Closing it keeps the text. */
export function DecisionControls({ approval, decide }: DecisionControlsProps): ReactElement {
  const [noteText, setNoteText] = useState('');
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const note = noteText.trim();

  function submitDecision(decision: Decision): void {
    setIsNoteOpen(false);
    decide.mutate({ decision, note: note || null });
  }

  const buttons = (
    <DecisionButtons
      productName={approval.productName}
      submittedDecision={decide.isPending ? decide.variables.decision : undefined}
      onDecide={submitDecision}
    />
  );

  return (
    <>
      {note ? <Text style={styles.note}>{`“${note}”`}</Text> : null}
      <Inline wrap gap="xs" justify="space-between" style={styles.links}>
        <Button
          label={note ? 'Edit note' : 'Add a note'}
          variant="text"
          size="small"
          icon={note ? 'pencil-outline' : 'plus'}
          disabled={decide.isPending}
          onPress={() => setIsNoteOpen(true)}
        />
        <ViewReceiptButton approval={approval} />
      </Inline>
      {buttons}
      <Sheet
        isOpen={isNoteOpen}
        title="Add a note"
        subtitle={`${approval.productName} · Receipt #${approval.receiptNumber}`}
        onClose={() => setIsNoteOpen(false)}
        footer={buttons}
      >
        <TextField
          autoFocus
          multiline
          hasCounter
          label="Note"
          hint="Sent to the register with your decision."
          maxLength={MAX_NOTE_LENGTH}
          value={noteText}
          onChangeText={setNoteText}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.xs },
  // The 44 pt targets overlap the card's gaps.
  links: { marginVertical: -spacing.xs },
});
