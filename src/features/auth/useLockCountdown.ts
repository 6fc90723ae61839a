import { useEffect, useState } from 'react';

const LOCK_DURATION_MS = 15 * 60_000;
const TICK_INTERVAL_MS = 1_000;

interface LockCountdown {
  /** Zero when there is no lock. */
  remainingMinutes: number;
  /** Returns false when `lockedUntil` has already passed on the phone's clock. */
  startCountdown: (lockedUntil: string) => boolean;
  stopCountdown: () => void;
}

function getRemainingMinutes(endTime: number): number {
  return Math.max(Math.ceil((endTime - Date.now()) / 60_000), 0);
}

export function useLockCountdown(): LockCountdown {
  const [lock, setLock] = useState({ endTime: 0, remainingMinutes: 0 });

  useEffect(() => {
    if (lock.remainingMinutes === 0) {
      return undefined;
    }
    const timer = setInterval(() => {
      const remainingMinutes = getRemainingMinutes(lock.endTime);
      if (remainingMinutes !== lock.remainingMinutes) {
        setLock({ ...lock, remainingMinutes });
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [lock]);

  function startCountdown(lockedUntil: string): boolean {
    // A phone whose clock is behind would otherwise count down more than the lock's duration.
    const endTime = Math.min(Date.parse(lockedUntil), Date.now() + LOCK_DURATION_MS);
    const remainingMinutes = getRemainingMinutes(endTime);
    setLock({ endTime, remainingMinutes });
    return remainingMinutes > 0;
  }

  return {
    remainingMinutes: lock.remainingMinutes,
    startCountdown,
    stopCountdown: () => setLock({ endTime: 0, remainingMinutes: 0 }),
  };
}
