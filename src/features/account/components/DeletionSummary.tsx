import type { ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import {
  Card,
  Icon,
  Inline,
  Notice,
  Stack,
  Text,
  type ColorName,
  type IconName,
} from '../../../ui';

const REMOVED_ITEMS = [
  'Your name, username, photo, phone and address',
  'Your future shifts, pending requests and time-off reasons',
];
const MANAGER_REMOVED_ITEMS = [...REMOVED_ITEMS, 'Your alert email and assistant questions'];
const RETAINED_ITEMS = [
  'Your sales, hours and pay, under a label such as “Former employee 3”, so your final pay can still be made',
  'Notes that others wrote, even if they mention you',
];

interface ItemListProps {
  title: string;
  icon: IconName;
  color: ColorName;
  items: string[];
}

function ItemList({ title, icon, color, items }: ItemListProps): ReactElement {
  return (
    <Card gap="sm">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {items.map(item => (
        <Inline key={item} gap="sm" align="flex-start">
          <Icon name={icon} color={color} />
          <Stack fill>
            <Text color="textSecondary">{item}</Text>
          </Stack>
        </Inline>
      ))}
    </Card>
  );
}

export function DeletionSummary(): ReactElement {
  const { user } = useSession();

  return (
    <>
      <Notice
        tone="warning"
        title="This can’t be undone"
        message="You’ll be signed out on every phone, and your login will stop working at the register."
      />
      <ItemList
        title="What’s removed"
        icon="close"
        color="danger"
        items={user.role === 'manager' ? MANAGER_REMOVED_ITEMS : REMOVED_ITEMS}
      />
      <ItemList
        title="What stays with the store"
        icon="check"
        color="success"
        items={RETAINED_ITEMS}
      />
    </>
  );
}
