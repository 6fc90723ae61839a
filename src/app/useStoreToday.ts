import { useEffect, useState } from 'react';

import { getDatePart, getMsUntilStoreMidnight, getStoreTimestamp } from '../core/format';
import { serverEvents } from '../core/realtime';
import { useIsForeground } from '../features/common/useIsForeground';

// Bounds the error after the phone's clock is changed or its timers were suspended.
const MAX_CHECK_INTERVAL_MS = 60_000;

function getStoreDate(clockOffsetMs: number): string {
  return getDatePart(getStoreTimestamp(Date.now(), clockOffsetMs));
}

/** Returns the store's current date, and refetches every query when it changes. */
export function useStoreToday(clockOffsetMs: number): string {
  const [today, setToday] = useState(() => getStoreDate(clockOffsetMs));
  const isForeground = useIsForeground();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function checkDate(): void {
      const date = getStoreDate(clockOffsetMs);
      if (date !== today) {
        setToday(date);
        serverEvents.emit({ type: 'resync' });
        return;
      }
      const delayMs = getMsUntilStoreMidnight(Date.now(), clockOffsetMs);
      timer = setTimeout(checkDate, Math.min(delayMs, MAX_CHECK_INTERVAL_MS));
    }

    if (isForeground) {
      checkDate();
    }
    return () => clearTimeout(timer);
  }, [clockOffsetMs, today, isForeground]);

  return today;
}
