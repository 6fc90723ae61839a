import type { ReactElement } from 'react';

import {
  QueryState,
  StackScreen,
  useAppNavigation,
  WriteButton,
  WriteIconButton,
} from '../../features/common';
import { SalaryGroupRow } from '../../features/team/components/SalaryGroupRow';
import { useSalaryGroups } from '../../features/team/useSalaryGroups';
import { EmptyState, RowGroup, SkeletonRows, Text } from '../../ui';

export function SalaryGroupsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useSalaryGroups();
  const openNewGroupForm = () => navigation.navigate('SalaryGroupForm');

  return (
    <StackScreen
      queries={[query]}
      action={
        <WriteIconButton
          icon="plus"
          label="Add salary group"
          variant="primary"
          onPress={openNewGroupForm}
        />
      }
    >
      <QueryState query={query} skeleton={<SkeletonRows />}>
        {groups =>
          groups.length === 0 ? (
            <EmptyState
              icon="cash-multiple"
              title="No salary groups yet"
              message="A group sets the hourly rate and commission for everyone in it. Add one, then choose it for each person."
              action={
                <WriteButton
                  label="Add your first group"
                  icon="plus"
                  offlineMessage="Reconnect to add a group"
                  onPress={openNewGroupForm}
                />
              }
            />
          ) : (
            <>
              <RowGroup>
                {groups.map(group => (
                  <SalaryGroupRow key={group.id} group={group} />
                ))}
              </RowGroup>
              <Text variant="caption" align="center">
                To give one person a raise, move them to another group.
              </Text>
            </>
          )
        }
      </QueryState>
    </StackScreen>
  );
}
