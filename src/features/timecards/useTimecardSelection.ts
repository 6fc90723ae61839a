import { useAppNavigation, useRouteParams } from '../common';
import type { Timecard, TimecardList, TimecardSelection } from './timecards.service';

interface TimecardSelectionState {
  selection: TimecardSelection;
  updateSelection: (changes: TimecardSelection) => void;
  /** Changes the selection if `list` will not contain the saved `timecard`. */
  revealTimecard: (timecard: Timecard, list: TimecardList) => void;
}

/** Keeps the selection in the route's params, so that a notification tap can replace it. */
export function useTimecardSelection(): TimecardSelectionState {
  const navigation = useAppNavigation();
  const { date, userId } = useRouteParams<'Timecards'>();

  function updateSelection(changes: TimecardSelection): void {
    navigation.setParams(changes);
  }

  function revealTimecard(timecard: Timecard, list: TimecardList): void {
    const isInPeriod = list.startDate <= timecard.date && timecard.date <= list.endDate;
    updateSelection({
      date: isInPeriod ? date : timecard.date,
      userId: userId && timecard.person.id,
    });
  }

  return { selection: { date, userId }, updateSelection, revealTimecard };
}
