import type { ReactElement } from 'react';

import { getMonthEnd, getMonthStart } from '../../core/format';
import {
  QueryState,
  TabScreen,
  useAppNavigation,
  useFormatters,
  WriteButton,
} from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';
import { PermissionPrompt } from '../../features/notifications/components/PermissionPrompt';
import { DayShifts } from '../../features/schedule/components/DayShifts';
import { ShiftCalendar } from '../../features/schedule/components/ShiftCalendar';
import { describeNextShift } from '../../features/schedule/scheduleText';
import { useScheduleParams } from '../../features/schedule/useScheduleParams';
import { useShifts, useUpcomingShifts } from '../../features/schedule/useShifts';
import { RequestRow } from '../../features/timeOff/components/RequestRow';
import { useTimeOffRequests } from '../../features/timeOff/useTimeOff';
import { useSession } from '../../stores/session.store';
import { RowGroup, SectionHeader, SkeletonRows } from '../../ui';

export function EmployeeScheduleScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { today } = useSession();
  const formatters = useFormatters();
  const { date, selectDate } = useScheduleParams();
  const [startDate, endDate] = [getMonthStart(date), getMonthEnd(date)];

  const shiftsQuery = useShifts(startDate, endDate);
  const timeOffQuery = useTimeOffRequests({ status: 'approved', startDate, endDate, limit: 100 });
  const upcomingQuery = useUpcomingShifts();
  const timeOff = [...(timeOffQuery.data ?? [])].reverse();

  return (
    <TabScreen
      title="Schedule"
      overline={
        upcomingQuery.data
          ? describeNextShift(upcomingQuery.data, Date.now(), formatters)
          : 'Your shifts'
      }
      action={<NotificationBell />}
      queries={[shiftsQuery, timeOffQuery, upcomingQuery]}
    >
      <ShiftCalendar
        selectedDate={date}
        shiftDates={shiftsQuery.data?.map(shift => shift.date) ?? []}
        timeOffDates={timeOff.map(request => request.date)}
        onSelectDate={selectDate}
      />
      <SectionHeader title={formatters.formatDate(date, 'longWeekday')} />
      <QueryState compact query={shiftsQuery} skeleton={<SkeletonRows count={1} />}>
        {shifts => <DayShifts date={date} monthShifts={shifts} />}
      </QueryState>
      {date >= today && !timeOff.some(request => request.date === date) && (
        <WriteButton
          label="Request time off"
          variant="secondary"
          size="small"
          offlineMessage={null}
          onPress={() => navigation.navigate('TimeOffForm', { date })}
        />
      )}
      {timeOff.length > 0 && (
        <>
          <SectionHeader title="Time off" />
          <RowGroup>
            {timeOff.map(request => (
              <RequestRow key={request.id} request={request} />
            ))}
          </RowGroup>
        </>
      )}
      <PermissionPrompt message="Turn on notifications to get a reminder an hour before each shift." />
    </TabScreen>
  );
}
