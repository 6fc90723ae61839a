import { useState, type ReactElement } from 'react';

import { getWeekStart } from '../../../core/format';
import { useSession } from '../../../stores/session.store';
import { TabScreen, WriteIconButton } from '../../common';
import type { Week } from '../schedule.service';
import { useScheduleParams } from '../useScheduleParams';
import { useWeek } from '../useShifts';
import { CopyWeekSheet } from './CopyWeekSheet';
import { PublishSheet } from './PublishSheet';
import { WeekGrid } from './WeekGrid';
import { WeekSummary } from './WeekSummary';

function describeStatus(week: Week | undefined): string {
  if (!week) {
    return 'Team shifts';
  }
  return week.published ? 'Published · visible to staff' : 'Draft · not visible to staff';
}

/** The Shifts section of the manager's Schedule tab. */
export function WeekPlanner({ header }: { header: ReactElement }): ReactElement {
  const { store } = useSession();
  const { date, selectDate, selectSection } = useScheduleParams();
  const weekStart = getWeekStart(date, store.firstWeekday);
  const query = useWeek(weekStart);
  const week = query.data;
  const [openSheet, setOpenSheet] = useState<'copy' | 'publish'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <TabScreen
      title="Schedule"
      overline={describeStatus(week)}
      action={
        <WriteIconButton
          icon="content-copy"
          label="Copy previous week"
          disabled={!week}
          onPress={() => setOpenSheet('copy')}
        />
      }
      queries={[query]}
      scrollable={false}
      footer={
        week && (
          <WeekSummary
            week={week}
            onCopy={() => setOpenSheet('copy')}
            onPublish={() => setOpenSheet('publish')}
          />
        )
      }
    >
      <WeekGrid
        query={query}
        weekStart={weekStart}
        header={header}
        onSelectDate={selectDate}
        onOpenRequest={requestId => selectSection('timeOff', requestId)}
      />
      {week && openSheet === 'copy' && <CopyWeekSheet week={week} onClose={closeSheet} />}
      {week && openSheet === 'publish' && <PublishSheet week={week} onClose={closeSheet} />}
    </TabScreen>
  );
}
