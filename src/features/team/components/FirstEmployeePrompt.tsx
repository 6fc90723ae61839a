import type { ReactElement } from 'react';

import { Card, EmptyState } from '../../../ui';
import { useAppNavigation, WriteButton } from '../../common';

export function FirstEmployeePrompt(): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Card>
      <EmptyState
        compact
        icon="account-plus-outline"
        title="It’s just you so far"
        message="Add your team. Each person gets one login for this app and the register."
        action={
          <WriteButton
            label="Add your first employee"
            offlineMessage="Reconnect to add someone"
            onPress={() => navigation.navigate('EmployeeForm')}
          />
        }
      />
    </Card>
  );
}
