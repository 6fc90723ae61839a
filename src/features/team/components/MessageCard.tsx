import type { ReactElement } from 'react';

import { Card, Inline, Stack, Text } from '../../../ui';
import { PersonAvatar, useFormatters } from '../../common';
import type { TeamMessage } from '../team.service';

const AVATAR_SIZE = 34;

export function MessageCard({ message }: { message: TeamMessage }): ReactElement {
  const { formatDateTime } = useFormatters();

  return (
    <Card gap="sm">
      <Inline gap="sm">
        <PersonAvatar person={message.author} size={AVATAR_SIZE} />
        <Stack fill gap="xxs">
          <Text variant="label">{message.author.name}</Text>
          <Text variant="caption">{formatDateTime(message.sentAt)}</Text>
        </Stack>
      </Inline>
      <Text selectable>{message.text}</Text>
    </Card>
  );
}
