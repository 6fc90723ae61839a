import { FlashList } from '@shopify/flash-list';
import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionTile,
  Card,
  EmptyState,
  matchesSearchText,
  RowGroupItem,
  SearchField,
  SkeletonRows,
  spacing,
  Stack,
  TileRow,
} from '../../../ui';
import { QueryState, ScrollPropsContext, useAppNavigation, type ScreenQuery } from '../../common';
import type { Employee } from '../team.service';
import { EmployeeRow } from './EmployeeRow';
import { FirstEmployeePrompt } from './FirstEmployeePrompt';
import { PayrollRow } from './PayrollRow';

const TILES = [
  { route: 'SalaryGroups', icon: 'cash-multiple', label: 'Salary groups' },
  { route: 'BonusRules', icon: 'trophy-outline', label: 'Bonus rules' },
  { route: 'Messages', icon: 'message-text-outline', label: 'Message' },
] as const;

function matchesEmployee({ name, username, salaryGroupName }: Employee, search: string): boolean {
  return matchesSearchText([name, username, salaryGroupName].join(' '), search);
}

export function TeamList({ query }: { query: ScreenQuery<Employee[]> }): ReactElement {
  const navigation = useAppNavigation();
  const scrollProps = useContext(ScrollPropsContext);
  const [search, setSearch] = useState('');
  const employees = query.data?.filter(employee => matchesEmployee(employee, search)) ?? [];
  const hasOnlyCurrentUser = query.data?.length === 1;

  return (
    <FlashList
      {...scrollProps}
      data={employees}
      keyExtractor={employee => employee.id}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} count={employees.length}>
          <EmployeeRow employee={item} />
        </RowGroupItem>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <TileRow>
            {TILES.map(({ route, ...tileProps }) => (
              <ActionTile key={route} {...tileProps} onPress={() => navigation.navigate(route)} />
            ))}
          </TileRow>
          <SearchField label="Search team" value={search} onChangeText={setSearch} />
        </Stack>
      }
      ListEmptyComponent={
        <QueryState compact query={query} skeleton={<SkeletonRows count={5} leading="avatar" />}>
          {() => (
            <Card>
              <EmptyState
                compact
                icon="account-search-outline"
                title="No one matches"
                message="Check the spelling, or try a username or salary group."
              />
            </Card>
          )}
        </QueryState>
      }
      ListFooterComponent={
        <Stack style={styles.footer}>
          {hasOnlyCurrentUser && <FirstEmployeePrompt />}
          <PayrollRow />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
