import { parseWallClock } from './calendar';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/**
 * Returns the store's wall clock minus the phone's epoch clock, which absorbs both the timezone and
 * a wrongly set phone. `storeNow` is the server's timestamp, received at epoch time `receivedAt`.
 */
export function getClockOffset(storeNow: string, receivedAt: number): number {
  return parseWallClock(storeNow).valueOf() - receivedAt;
}

/** Returns the store's wall clock at the phone's `epochTime`, as `YYYY-MM-DDTHH:MM:SS`. */
export function getStoreTimestamp(epochTime: number, clockOffsetMs: number): string {
  return new Date(epochTime + clockOffsetMs).toISOString().slice(0, 19);
}

export function getMsUntilStoreMidnight(epochTime: number, clockOffsetMs: number): number {
  return MS_PER_DAY - ((epochTime + clockOffsetMs) % MS_PER_DAY);
}
