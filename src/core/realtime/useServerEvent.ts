import { useEffect, useEffectEvent } from 'react';

import { serverEvents, type ServerEvent, type ServerEventType } from './events';

/** Calls `onEvent` for each event of `types`. Queries need no subscription: see `ROOTS_BY_EVENT`. */
export function useServerEvent(
  types: readonly ServerEventType[],
  onEvent: (event: ServerEvent) => void,
): void {
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (types.includes(event.type)) {
      onEvent(event);
    }
  });

  useEffect(() => serverEvents.subscribe(event => handleEvent(event)), []);
}
