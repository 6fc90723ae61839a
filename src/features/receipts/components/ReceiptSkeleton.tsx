import type { ReactElement } from 'react';

import { SkeletonBlock, SkeletonRows } from '../../../ui';

export function ReceiptSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={100} />
      <SkeletonBlock height={220} />
      <SkeletonRows count={2} />
    </>
  );
}
