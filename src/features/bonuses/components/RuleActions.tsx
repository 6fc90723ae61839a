import { useState, type ReactElement } from 'react';

import { ConfirmDialog, EqualColumns } from '../../../ui';
import { OfflineHint, useAppNavigation, WriteButton } from '../../common';
import type { BonusRuleDetail } from '../bonuses.service';
import { useDeleteRule, useEndRule } from '../useBonusRules';

interface DialogProps {
  ruleId: string;
  onClose: () => void;
}

function EndRuleDialog({ ruleId, onClose }: DialogProps): ReactElement {
  const endRule = useEndRule(ruleId, onClose);

  return (
    <ConfirmDialog
      title="End this bonus today?"
      message="Sales still count until midnight. Bonuses already earned are kept."
      confirmLabel="End today"
      isConfirming={endRule.isPending}
      error={endRule.errorMessage}
      onConfirm={() => endRule.mutate()}
      onCancel={onClose}
    />
  );
}

function DeleteRuleDialog({ ruleId, onClose }: DialogProps): ReactElement {
  const navigation = useAppNavigation();
  const deleteRule = useDeleteRule(ruleId, () => {
    onClose();
    navigation.goBack();
  });

  return (
    <ConfirmDialog
      isDestructive
      title="Delete this bonus?"
      message="Nobody has earned it, so no pay changes. It disappears for the whole team."
      confirmLabel="Delete bonus"
      isConfirming={deleteRule.isPending}
      error={deleteRule.errorMessage}
      onConfirm={() => deleteRule.mutate()}
      onCancel={onClose}
    />
  );
}

export function RuleActions({
  detail: { rule, canDelete },
}: {
  detail: BonusRuleDetail;
}): ReactElement {
  const navigation = useAppNavigation();
  const [openDialog, setOpenDialog] = useState<'end' | 'delete' | null>(null);
  const dialogProps = { ruleId: rule.id, onClose: () => setOpenDialog(null) };
  const canEnd = rule.status === 'active' && rule.daysLeft > 1;

  return (
    <>
      <EqualColumns>
        {canDelete && (
          <WriteButton
            label="Delete"
            variant="danger"
            offlineMessage={null}
            onPress={() => setOpenDialog('delete')}
          />
        )}
        {canEnd && (
          <WriteButton
            label="End"
            variant="secondary"
            offlineMessage={null}
            onPress={() => setOpenDialog('end')}
          />
        )}
        <WriteButton
          label="Edit"
          icon="pencil-outline"
          offlineMessage={null}
          onPress={() => navigation.navigate('BonusRuleForm', { ruleId: rule.id })}
        />
      </EqualColumns>
      <OfflineHint message="Reconnect to change this bonus" />
      {openDialog === 'end' && <EndRuleDialog {...dialogProps} />}
      {openDialog === 'delete' && <DeleteRuleDialog {...dialogProps} />}
    </>
  );
}
