import { act, renderHook } from '@testing-library/react-native';

import { getClockOffset } from '../../core/format';
import { useStoreToday } from '../useStoreToday';

jest.useFakeTimers({ now: new Date('2027-01-09T04:50:00Z') });

test("the date advances at the store's midnight", () => {
  const clockOffsetMs = getClockOffset('2027-01-08T23:50:00-05:00', Date.now());
  const { result } = renderHook(() => useStoreToday(clockOffsetMs));

  act(() => jest.advanceTimersByTime(599_000));
  expect(result.current).toBe('2027-01-08');

  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe('2027-01-09');
});
