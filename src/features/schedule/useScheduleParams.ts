import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import type { TabParamList } from '../../navigation/types';
import { useSession } from '../../stores/session.store';
import { useRouteParams } from '../common';

export type ScheduleSection = 'shifts' | 'timeOff';

interface ScheduleParams {
  date: string;
  section: ScheduleSection;
  requestId: string | undefined;
  selectDate: (date: string) => void;
  selectSection: (section: ScheduleSection, requestId?: string) => void;
}

/** Keeps the Schedule tab's selection in its route, where a notification tap can also set it. */
export function useScheduleParams(): ScheduleParams {
  const { today } = useSession();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Schedule'>>();
  const params = useRouteParams<'Schedule'>();

  return {
    // A deep link can hold any text.
    date: z.iso.date().catch(today).parse(params.date),
    section: params.section === 'timeOff' ? 'timeOff' : 'shifts',
    requestId: params.requestId,
    selectDate: date => navigation.setParams({ date }),
    selectSection: (section, requestId) => navigation.setParams({ section, requestId }),
  };
}
