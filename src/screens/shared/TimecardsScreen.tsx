import { useState, type ReactElement } from 'react';

import { formatDuration } from '../../core/format';
import { StackScreen, useAppNavigation, WriteButton, WriteIconButton } from '../../features/common';
import { PayPeriodStepper } from '../../features/payroll/components/PayPeriodStepper';
import { AddTimecardSheet } from '../../features/timecards/components/AddTimecardSheet';
import { ClosedPeriodNotice } from '../../features/payroll/components/ClosedPeriodNotice';
import { PersonFilter } from '../../features/timecards/components/PersonFilter';
import { TimecardSectionList } from '../../features/timecards/components/TimecardSectionList';
import { timecardKeys } from '../../features/timecards/timecards.keys';
import { useTimecards } from '../../features/timecards/useTimecards';
import { useTimecardSelection } from '../../features/timecards/useTimecardSelection';
import { useSession } from '../../stores/session.store';
import { Notice } from '../../ui';

export function TimecardsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isManager = useSession().user.role === 'manager';
  const { selection, updateSelection, revealTimecard } = useTimecardSelection();
  const query = useTimecards(selection);
  const [isAdding, setIsAdding] = useState(false);
  const list = query.data;
  const hoursText = list && formatDuration(list.workedMinutes);

  const header = (
    <>
      <PayPeriodStepper
        date={selection.date}
        period={list}
        currentPeriodKey={timecardKeys.list({ userId: selection.userId })}
        onChange={date => updateSelection({ date })}
      />
      {isManager && (
        <PersonFilter
          userId={selection.userId}
          detail={hoursText}
          onChange={userId => updateSelection({ userId })}
        />
      )}
      {isManager && list?.isFinal && <ClosedPeriodNotice />}
      {!isManager && list && (
        <Notice
          icon="clock-outline"
          title={`${hoursText} worked`}
          message="If a time is wrong, ask your manager to correct it."
        />
      )}
    </>
  );

  return (
    <StackScreen
      scrollable={false}
      queries={[query]}
      action={
        isManager && (
          <WriteIconButton
            icon="plus"
            label="Add timecard"
            variant="primary"
            disabled={!list}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <TimecardSectionList
        query={query}
        showsPeople={isManager && !selection.userId}
        header={header}
        emptyAction={
          isManager && (
            <WriteButton
              label="Add missed hours"
              offlineMessage="Reconnect to add a timecard"
              onPress={() => setIsAdding(true)}
            />
          )
        }
        onSelect={({ id }) =>
          navigation.navigate('TimecardDetail', { ...selection, timecardId: id })
        }
      />
      {isAdding && list && (
        <AddTimecardSheet
          list={list}
          userId={selection.userId}
          onSaved={timecard => {
            setIsAdding(false);
            revealTimecard(timecard, list);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </StackScreen>
  );
}
