import type { Dayjs } from 'dayjs';

import { parseWallClock } from './calendar';

// Every `time` parameter is a local `HH:MM` or a store-offset timestamp.
function parseTime(time: string): Dayjs {
  return parseWallClock(time.includes('T') ? time : `2000-01-01T${time}`);
}

/** `2:18 PM`, with a no-break space, so that a line never starts with "PM". */
export function formatTime(time: string): string {
  return parseTime(time).format('h:mm\u00A0A');
}

/** `9a`, `5:30p` */
export function formatCompactTime(time: string): string {
  return parseTime(time).format('h:mma').replace(':00', '').slice(0, -1);
}

/** `9:00 AM – 5:30 PM` */
export function formatTimeRange(startTime: string, endTime: string): string {
  return `${formatTime(startTime)} – ${formatTime(endTime)}`;
}
