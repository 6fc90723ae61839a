import type { ReactElement } from 'react';

import { PagedList, StackScreen } from '../../features/common';
import { MessageCard } from '../../features/team/components/MessageCard';
import { MessageComposer } from '../../features/team/components/MessageComposer';
import { useMessages } from '../../features/team/useMessages';
import { Card, EmptyState, SectionHeader, SkeletonBlock } from '../../ui';

export function MessagesScreen(): ReactElement {
  const query = useMessages();

  return (
    <StackScreen queries={[query]} scrollable={false}>
      <PagedList
        query={query}
        layout="cards"
        header={
          <>
            <MessageComposer />
            <SectionHeader title="Sent" />
          </>
        }
        renderItem={message => <MessageCard message={message} />}
        skeleton={
          <>
            <SkeletonBlock height={112} radius="lg" />
            <SkeletonBlock height={112} radius="lg" />
          </>
        }
        empty={
          <Card>
            <EmptyState
              compact
              icon="message-text-outline"
              title="No messages yet"
              message="Write the first one above: a reminder, a change of hours or a thank-you."
            />
          </Card>
        }
      />
    </StackScreen>
  );
}
