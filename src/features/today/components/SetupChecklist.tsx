import type { ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { Card, ListRow, RowGroup, SectionHeader, Text, type IconName } from '../../../ui';
import { useAppNavigation, useOpenTab } from '../../common';
import type { TodaySummary } from '../today.service';

interface SetupStep {
  title: string;
  subtitle: string;
  icon: IconName;
  isDone: boolean;
  onPress: () => void;
}

/** The steps that lead to a store's first sale. */
export function SetupChecklist({ setup }: Pick<TodaySummary, 'setup'>): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const openTab = useOpenTab();

  const steps: SetupStep[] = [
    {
      title: 'Add your products',
      subtitle: 'Services and retail, with their prices and minimums',
      icon: 'tag-outline',
      isDone: setup.hasProducts,
      onPress: () => navigation.navigate('Catalog'),
    },
    {
      title: 'Add your staff',
      subtitle: 'Each person gets one login for this app and the register',
      icon: 'account-plus-outline',
      isDone: setup.hasStaff,
      onPress: () => openTab({ screen: 'Team' }),
    },
    {
      title: 'Connect the register',
      subtitle: 'Enter your store’s register key on the register, then ring a sale',
      icon: 'cash-register',
      isDone: setup.hasReceipts,
      onPress: () => navigation.navigate('StoreSettings'),
    },
  ];

  return (
    <>
      <Card gap="xs">
        <Text role="heading" variant="titleSmall">{`Welcome to ${store.name}`}</Text>
        <Text color="textSecondary">Your live sales appear here once the first one is rung.</Text>
      </Card>
      <SectionHeader
        title="Set up your store"
        detail={`${steps.filter(step => step.isDone).length} of ${steps.length} done`}
      />
      <RowGroup>
        {steps.map(({ title, subtitle, icon, isDone, onPress }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={isDone ? 'Done' : subtitle}
            icon={isDone ? 'check' : icon}
            iconTone={isDone ? 'success' : 'accent'}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}
