import type { ReactElement } from 'react';

import { RuleRow } from '../../features/bonuses/components/RuleRow';
import { RuleSection } from '../../features/bonuses/components/RuleSection';
import { useCurrentRules, useEndedRules } from '../../features/bonuses/useBonusRules';
import {
  ListPlaceholder,
  PagedList,
  QueryState,
  StackScreen,
  useAppNavigation,
  WriteButton,
  WriteIconButton,
} from '../../features/common';
import { EmptyState, SectionHeader, SkeletonRows } from '../../ui';

export function BonusRulesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const currentRules = useCurrentRules();
  const endedRules = useEndedRules();
  const rules = currentRules.data;
  const hasNoEndedRules = endedRules.data?.length === 0;
  const openForm = (): void => navigation.navigate('BonusRuleForm');

  const emptyState = (
    <EmptyState
      icon="trophy-outline"
      title="No bonuses yet"
      message="Set a sales or service goal. Your team follows its progress live, and the bonus is added to their pay."
      action={
        <WriteButton
          label="Create a bonus"
          icon="plus"
          offlineMessage="Reconnect to create a bonus"
          onPress={openForm}
        />
      }
    />
  );

  return (
    <StackScreen
      action={
        <WriteIconButton icon="plus" label="New bonus" variant="primary" onPress={openForm} />
      }
      queries={[currentRules, endedRules]}
      scrollable={false}
    >
      {!rules || (rules.length === 0 && hasNoEndedRules) ? (
        <ListPlaceholder>
          <QueryState query={currentRules} skeleton={<SkeletonRows />}>
            {() => emptyState}
          </QueryState>
        </ListPlaceholder>
      ) : (
        <PagedList
          query={endedRules}
          header={
            <>
              <RuleSection title="Running" rules={rules.filter(rule => rule.status === 'active')} />
              <RuleSection
                title="Upcoming"
                rules={rules.filter(rule => rule.status === 'upcoming')}
              />
              {!hasNoEndedRules && <SectionHeader title="Ended" />}
            </>
          }
          renderItem={rule => <RuleRow rule={rule} />}
          empty={null}
        />
      )}
    </StackScreen>
  );
}
