import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Avatar } from '../../ui';
import { getPhotoDataUrl } from './photo.service';

interface PersonAvatarProps {
  person: { id: string; name: string; photoUrl?: string | null };
  size?: number;
}

/** Shows the person's photo, or their initials without one. */
export function PersonAvatar({
  person: { id, name, photoUrl },
  size,
}: PersonAvatarProps): ReactElement {
  const { data: uri } = useQuery({
    queryKey: ['photo', photoUrl],
    queryFn: photoUrl ? () => getPhotoDataUrl(photoUrl) : skipToken,
    // A new photo has a new URL.
    staleTime: Infinity,
    meta: { isPersisted: false },
  });

  return <Avatar name={name} personId={id} size={size} source={uri ? { uri } : undefined} />;
}
