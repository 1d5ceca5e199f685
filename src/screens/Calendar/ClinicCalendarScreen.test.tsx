import { act, screen } from '@testing-library/react-native';

import { ClinicCalendarScreen } from './ClinicCalendarScreen';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { buildAppointment } from '../../../dev/testing/fixtures/appointments';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { serverUnreachable } from '../../store/connectionSlice';

const BOOKED = buildAppointment();
const DISCHARGED = buildAppointment({
  id: '00000000-0000-4000-8000-0000000000a2',
  customer: { ...BOOKED.customer, name: 'Owen Price' },
  status: 'arrived',
  visit_status: 'discharged',
});

function createBackend() {
  const backend = new FakeBackend();
  const { staff_id, staff_name, updated_at } = BOOKED;
  backend.setResponse('GET /staff', [
    {
      id: staff_id,
      display_name: staff_name,
      role: 'clinician',
      is_director: false,
      updated_at,
    },
  ]);
  backend.setResponse('GET /calendar-days', []);
  backend.setResponse('GET /schedule-events', []);
  backend.setResponse('GET /appointments', [DISCHARGED, BOOKED]);
  backend.setResponse('GET /free-intervals', [
    {
      staff_id,
      start_at: '2027-01-27T22:00:00Z',
      end_at: '2027-01-27T23:00:00Z',
    },
  ]);
  return backend;
}

function renderCalendar(backend = createBackend()) {
  return renderWithApp(<ClinicCalendarScreen />, { backend });
}

test('today’s discharged visits are listed on request', async () => {
  const { user } = await renderCalendar();
  await screen.findByText('Minji Kim');
  expect(screen.queryByText('Owen Price')).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Show 1 discharged' }));

  expect(screen.getByText('Owen Price')).toBeOnTheScreen();
});

test('free times cannot be booked offline', async () => {
  const { store } = await renderCalendar();
  await screen.findByText('Minji Kim');

  await act(() => store.dispatch(serverUnreachable()));

  expect(screen.getByRole('button', { name: /^Book 17:00/ })).toBeDisabled();
});

test('a day that timed out loads on retry', async () => {
  const backend = createBackend();
  backend.setResponder('GET /appointments', () => 'timeout');
  const { user } = await renderCalendar(backend);
  await screen.findByText('This is taking too long');
  backend.setResponse('GET /appointments', [BOOKED]);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Minji Kim')).toBeOnTheScreen();
});

test('the day view shows an appointment that continues from the previous date', async () => {
  const backend = createBackend();
  const overnight = buildAppointment({
    start_at: '2027-01-12T04:00:00Z',
    end_at: '2027-01-12T06:30:00Z',
  });
  backend.setResponse('GET /opening-hours', []);
  backend.setResponder('GET /appointments', ({ params }) => ({
    body: params.date === '2027-01-11' ? [overnight] : [],
  }));
  const { user } = await renderCalendar(backend);

  await user.press(screen.getByRole('tab', { name: 'Day' }));

  expect(
    await screen.findByRole('button', { name: /^Minji Kim, 23:00/ }),
  ).toBeOnTheScreen();
});
