import type { ReactElement } from 'react';

import { Card, Divider, Stack, Text } from '../../../ui';

function Credential({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Stack accessible gap="xxs">
      <Text variant="overline">{label}</Text>
      <Text selectable variant="amountSmall">
        {value}
      </Text>
    </Stack>
  );
}

interface LoginDetailsCardProps {
  storeCode: string;
  username: string;
}

export function LoginDetailsCard({ storeCode, username }: LoginDetailsCardProps): ReactElement {
  return (
    <Card>
      <Credential label="Store code" value={storeCode} />
      <Divider />
      <Credential label="Username" value={username} />
      <Divider />
      <Stack accessible gap="xxs">
        <Text variant="overline">PIN</Text>
        <Text>The 4 digits you just chose. Tell them in person.</Text>
      </Stack>
    </Card>
  );
}
