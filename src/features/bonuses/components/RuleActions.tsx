import { useState, type ReactElement } from 'react';

import { EqualColumns } from '../../../ui';
import { OfflineHint, useAppNavigation, WriteButton, WriteConfirmDialog } from '../../common';
import type { BonusRuleDetail } from '../bonuses.service';
import { useDeleteRule, useEndRule } from '../useBonusRules';

export function RuleActions({
  detail: { rule, canDelete },
}: {
  detail: BonusRuleDetail;
}): ReactElement {
  const navigation = useAppNavigation();
  const [openDialog, setOpenDialog] = useState<'end' | 'delete' | null>(null);
  const endRule = useEndRule(rule.id);
  const deleteRule = useDeleteRule(rule.id, () => navigation.goBack());
  const closeDialog = (): void => setOpenDialog(null);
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
      {openDialog === 'end' && (
        <WriteConfirmDialog
          title="End this bonus today?"
          message="Sales still count until midnight. Bonuses already earned are kept."
          confirmLabel="End today"
          mutation={endRule}
          variables={undefined}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <WriteConfirmDialog
          isDestructive
          title="Delete this bonus?"
          message="Nobody has earned it, so no pay changes. It disappears for the whole team."
          confirmLabel="Delete bonus"
          mutation={deleteRule}
          variables={undefined}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
