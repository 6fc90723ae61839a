import { fireEvent, screen } from '@testing-library/react-native';

import { buildRequest, buildShift } from '../../../../dev/fixtures/schedule.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { EmployeeScheduleScreen } from '../EmployeeScheduleScreen';

function renderSchedule({ shifts = [buildShift()], params = {} } = {}) {
  return renderScreen(<EmployeeScheduleScreen />, {
    params,
    routes: {
      'GET /shifts': { items: shifts },
      'GET /shifts/upcoming': { items: [] },
      'GET /time-off': { items: [buildRequest({ date: '2027-01-15', status: 'approved' })] },
    },
  });
}

test('opens on the date of the store', async () => {
  renderSchedule();

  expect(await screen.findByText('No shifts this day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Friday, January 8, today, selected')).toBeOnTheScreen();
});

test('lists the shifts of a pressed day with their role note', async () => {
  renderSchedule();

  fireEvent.press(await screen.findByLabelText('Saturday, January 9, 1 shift'));

  expect(screen.getByText('10:00 AM – 6:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Color bar · 8h')).toBeOnTheScreen();
});

test('marks approved time off', async () => {
  renderSchedule();

  expect(await screen.findByLabelText('Friday, January 15, time off')).toBeOnTheScreen();
});

test('says that an overnight shift ends the next day', async () => {
  const shift = buildShift({ startTime: '22:00', endTime: '06:00', note: null });
  renderSchedule({ shifts: [shift], params: { date: '2027-01-09' } });

  expect(await screen.findByText('8h · Ends the next day')).toBeOnTheScreen();
});

test('requests the whole previous month across the year end', async () => {
  const { getRequests } = renderSchedule({ shifts: [] });

  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(await screen.findByText('No shifts this month')).toBeOnTheScreen();
  expect(getRequests('GET /shifts').at(-1)?.query).toEqual({
    startDate: '2026-12-01',
    endDate: '2026-12-31',
  });
});

test('ignores a linked date that does not exist', async () => {
  renderSchedule({ params: { date: '2027-02-30' } });

  expect(await screen.findByText('Friday, Jan 8')).toBeOnTheScreen();
});

test('starts a request for the selected day', async () => {
  const { openedRoutes } = renderSchedule({ params: { date: '2027-01-20' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Request time off' }));

  expect(openedRoutes).toEqual([{ name: 'TimeOffForm', params: { date: '2027-01-20' } }]);
});
