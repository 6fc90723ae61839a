import type { ReactElement } from 'react';

import { Card, EqualColumns, Inline, sizes, SkeletonBlock, Stack } from '../../../ui';

export function ApprovalSkeleton(): ReactElement {
  return (
    <Card>
      <Inline>
        <SkeletonBlock height={sizes.iconTile} width={sizes.iconTile} />
        <Stack fill gap="sm">
          <SkeletonBlock height={13} width="40%" />
          <SkeletonBlock height={11} width="60%" />
        </Stack>
      </Inline>
      <SkeletonBlock height={22} width="45%" />
      <SkeletonBlock height={70} radius="md" />
      <SkeletonBlock height={14} width="30%" />
      <EqualColumns>
        <SkeletonBlock height={sizes.button} radius="md" />
        <SkeletonBlock height={sizes.button} radius="md" />
      </EqualColumns>
    </Card>
  );
}
