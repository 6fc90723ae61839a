import type { ReactElement } from 'react';

import { WeekPlanner } from '../../features/schedule/components/WeekPlanner';
import { useScheduleParams, type ScheduleSection } from '../../features/schedule/useScheduleParams';
import { TimeOffInbox } from '../../features/timeOff/components/TimeOffInbox';
import { usePendingTimeOffCount } from '../../features/timeOff/useTimeOff';
import { SegmentedControl } from '../../ui';

export function ManagerScheduleScreen(): ReactElement {
  const { section, requestId, selectSection } = useScheduleParams();
  const pendingCount = usePendingTimeOffCount();

  const sectionControl = (
    <SegmentedControl<ScheduleSection>
      label="Section"
      options={[
        { value: 'shifts', label: 'Shifts' },
        { value: 'timeOff', label: pendingCount > 0 ? `Time off · ${pendingCount}` : 'Time off' },
      ]}
      value={section}
      onChange={selectSection}
    />
  );

  return section === 'shifts' ? (
    <WeekPlanner header={sectionControl} />
  ) : (
    <TimeOffInbox header={sectionControl} focusedRequestId={requestId} />
  );
}
