import { useState, type ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { WriteButton, WriteConfirmDialog } from '../../common';
import type { Employee } from '../team.service';
import { useUpdateEmployee } from '../useEmployees';

const ACTIONS = {
  deactivate: {
    active: false,
    label: 'Deactivate',
    successMessage: 'Account deactivated',
    message:
      'They’ll be signed out and clocked out, and can’t use the app or the register. Their future shifts and pending requests are removed.\n\nTheir sales, hours and pay stay, and you can reactivate them later.',
  },
  reactivate: {
    active: true,
    label: 'Reactivate',
    successMessage: 'Account reactivated',
    message:
      'They can sign in again with the same username and PIN. Shifts that were removed don’t come back.',
  },
};

type Action = (typeof ACTIONS)[keyof typeof ACTIONS];

const OWN_DEACTIVATION_MESSAGE =
  'You’ll be signed out and clocked out, and your future shifts are removed. Only another manager can reactivate you.';

interface ActivationDialogProps {
  employee: Employee;
  action: Action;
  onClose: () => void;
}

function ActivationDialog({ employee, action, onClose }: ActivationDialogProps): ReactElement {
  const isCurrentUser = useSession().user.id === employee.id;
  const update = useUpdateEmployee(employee.id, action.successMessage);

  return (
    <WriteConfirmDialog
      title={`${action.label} ${isCurrentUser ? 'your account' : employee.name}?`}
      message={isCurrentUser ? OWN_DEACTIVATION_MESSAGE : action.message}
      confirmLabel={action.label}
      isDestructive={!action.active}
      mutation={update}
      variables={{ active: action.active }}
      onClose={onClose}
    />
  );
}

export function ActivationControl({ employee }: { employee: Employee }): ReactElement {
  // Held in state, so that a refetch cannot invert the action of an open dialog.
  const [requestedAction, setRequestedAction] = useState<Action | null>(null);
  const action = employee.active ? ACTIONS.deactivate : ACTIONS.reactivate;

  return (
    <>
      <WriteButton
        label={`${action.label} account`}
        variant={employee.active ? 'danger' : 'secondary'}
        icon={employee.active ? 'account-off-outline' : 'account-check-outline'}
        offlineMessage={null}
        onPress={() => setRequestedAction(action)}
      />
      {requestedAction && (
        <ActivationDialog
          employee={employee}
          action={requestedAction}
          onClose={() => setRequestedAction(null)}
        />
      )}
    </>
  );
}
