import { act, screen, waitFor } from '@testing-library/react-native';

import { AppointmentEditor } from './AppointmentEditor';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import {
  buildAppointment,
  buildScheduleEvent,
} from '../../../dev/testing/fixtures/appointments';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { clockUpdated } from '../../store/clockSlice';
import { serverUnreachable } from '../../store/connectionSlice';

const APPOINTMENT = buildAppointment({
  editable_until: '2099-01-01T00:00:00Z',
});
const APPOINTMENT_PATH = `/appointments/${APPOINTMENT.id}`;
const SAVED = { appointment: APPOINTMENT, overlaps: [] };
const PREFILL = {
  customer: APPOINTMENT.customer,
  staffId: APPOINTMENT.staff_id,
  procedureType: 'Consultation',
  date: '2027-01-27',
  time: '15:30',
};
const { id, updated_at } = APPOINTMENT;

function createBackend() {
  const backend = new FakeBackend();
  backend.setResponse('GET /staff', [
    {
      id: APPOINTMENT.staff_id,
      display_name: APPOINTMENT.staff_name,
      role: 'clinician',
      is_director: false,
      updated_at,
    },
  ]);
  backend.setResponse('GET /procedure-types', [
    { id, name: 'Laser toning', default_duration_min: 60, updated_at },
  ]);
  backend.setResponse('GET /availability', {
    conflicts: [],
    overlaps: [],
    is_outside_opening_hours: false,
  });
  backend.setResponse('GET /available-slots', ['2027-01-28T14:00:00Z']);
  backend.setResponse('POST /appointments', SAVED);
  backend.setResponse(`GET ${APPOINTMENT_PATH}`, APPOINTMENT);
  return backend;
}

async function renderEditor(backend, props = { initialValues: PREFILL }) {
  const onClose = jest.fn();
  const runtime = await renderWithApp(
    <AppointmentEditor {...props} onClose={onClose} />,
    { backend },
  );
  const pressButton = async name =>
    runtime.user.press((await screen.findAllByRole('button', { name })).at(-1));
  async function replaceText(label, text) {
    await runtime.user.clear(await screen.findByLabelText(label));
    await runtime.user.type(screen.getByLabelText(label), text);
  }
  return { ...runtime, onClose, pressButton, replaceText };
}

function listCreateBodies(backend) {
  return backend.getRequests('POST /appointments').map(request => request.body);
}

test('choosing a procedure sets its default duration', async () => {
  const { user, pressButton } = await renderEditor(createBackend());

  await pressButton('Procedure: Consultation');
  await user.press(await screen.findByRole('radio', { name: /Laser toning/ }));

  expect(
    screen.getByRole('button', { name: 'Book 15:30 – 16:30' }),
  ).toBeOnTheScreen();
});

test('a clinic without procedure types books a typed procedure', async () => {
  const backend = createBackend();
  backend.setResponse('GET /procedure-types', []);
  const { pressButton, replaceText } = await renderEditor(backend);

  await replaceText('Procedure', 'Check-up');
  await pressButton(/^Book/);

  expect(listCreateBodies(backend)).toMatchObject([
    { procedure_type: 'Check-up' },
  ]);
});

test('a free slot sets the date and the time', async () => {
  const backend = createBackend();
  const { user, pressButton } = await renderEditor(backend);

  await user.press(await screen.findByRole('radio', { name: 'Thu 09:00' }));
  await pressButton(/^Book/);

  expect(listCreateBodies(backend)).toMatchObject([
    { start_at: '2027-01-28T14:00:00Z' },
  ]);
});

test('a time that daylight saving skips is not sent', async () => {
  const backend = createBackend();
  const { pressButton } = await renderEditor(backend, {
    initialValues: { ...PREFILL, date: '2027-03-14', time: '02:30' },
  });

  await pressButton(/^Book/);

  expect(await screen.findByText(/clocks go forward/)).toBeOnTheScreen();
  expect(listCreateBodies(backend)).toEqual([]);
});

test('a duration above 480 minutes is refused', async () => {
  const { user, pressButton, replaceText } =
    await renderEditor(createBackend());

  await user.press(screen.getByRole('radio', { name: 'Other' }));
  await replaceText('Duration in minutes', '481');
  await pressButton(/^Book/);

  expect(await screen.findByText('Enter 10 to 480 minutes.')).toBeOnTheScreen();
});

test('an override does not apply after the time changes', async () => {
  const backend = createBackend();
  backend.setError('POST /appointments', 422, 'conflict', {
    conflicts: [buildScheduleEvent()],
  });
  const { pressButton, replaceText } = await renderEditor(backend);
  await pressButton(/^Book/);
  backend.setResponder('POST /appointments', () => 'timeout');
  await pressButton('Book anyway');

  await replaceText('Start time', '3pm');
  await pressButton(/^Book/);

  expect(listCreateBodies(backend).map(body => body.override_conflict)).toEqual(
    [false, true, false],
  );
});

test('an overlap that only the save finds is reported', async () => {
  const backend = createBackend();
  const { staff_name, start_at, end_at } = APPOINTMENT;
  backend.setResponse('POST /appointments', {
    ...SAVED,
    overlaps: [
      {
        kind: 'staff_appointment',
        id,
        staff_name,
        title: 'Grace Liu',
        start_at,
        end_at,
        all_day: false,
      },
    ],
  });
  const { pressButton } = await renderEditor(backend);

  await pressButton(/^Book/);

  expect(
    await screen.findByText(/Dr. Omar Haddad already has Grace Liu/),
  ).toBeOnTheScreen();
});

test('an update whose response is lost closes the editor', async () => {
  const backend = createBackend();
  backend.setResponder(`PUT ${APPOINTMENT_PATH}`, ({ body }) => {
    backend.setResponse(`GET ${APPOINTMENT_PATH}`, {
      ...APPOINTMENT,
      start_at: body.start_at,
    });
    return 'timeout';
  });
  const { onClose, pressButton, replaceText } = await renderEditor(backend, {
    appointmentId: id,
  });

  await replaceText('Start time', '930');
  await pressButton(/^Save/);

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('an open form keeps its text when the start time passes', async () => {
  const { store, replaceText } = await renderEditor(createBackend(), {
    appointmentId: id,
  });
  await replaceText('Memo', 'Bring the referral');

  await act(() =>
    store.dispatch(
      clockUpdated({
        deviceTime: Date.parse(APPOINTMENT.editable_until),
        offsetMs: 0,
      }),
    ),
  );

  expect(screen.getByDisplayValue('Bring the referral')).toBeOnTheScreen();
});

test('booking is disabled offline', async () => {
  const { store } = await renderEditor(createBackend());
  await screen.findByRole('radio', { name: 'Thu 09:00' });

  await act(() => store.dispatch(serverUnreachable()));

  expect(screen.getByRole('button', { name: /^Book/ })).toBeDisabled();
});

test('a cancelled appointment opens read-only with its reason', async () => {
  const backend = createBackend();
  backend.setResponse(
    `GET ${APPOINTMENT_PATH}`,
    buildAppointment({
      status: 'cancelled',
      cancel_reason: 'Moved away',
      editable_until: null,
    }),
  );

  await renderEditor(backend, { appointmentId: id });

  expect(await screen.findByText('Moved away')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Start time')).toBeNull();
});

test('a stored appointment opens the chart of its customer', async () => {
  const onOpenChart = jest.fn();
  const { pressButton } = await renderEditor(createBackend(), {
    appointmentId: id,
    onOpenChart,
  });

  await pressButton('Open chart');

  expect(onOpenChart).toHaveBeenCalledWith(APPOINTMENT.customer.id);
});

test('a form with unsaved changes does not offer the chart', async () => {
  const { replaceText } = await renderEditor(createBackend(), {
    appointmentId: id,
    onOpenChart: jest.fn(),
  });

  await replaceText('Memo', 'Late');

  expect(screen.queryByRole('button', { name: 'Open chart' })).toBeNull();
});

test('a reload shows the other writer’s value of an edited field', async () => {
  const backend = createBackend();
  backend.setError(`PUT ${APPOINTMENT_PATH}`, 409, 'stale');
  const { pressButton, replaceText } = await renderEditor(backend, {
    appointmentId: id,
  });
  await replaceText('Memo', 'Late');
  backend.setResponse(`GET ${APPOINTMENT_PATH}`, {
    ...APPOINTMENT,
    memo: 'Called',
  });
  await pressButton(/^Save/);

  await pressButton('Reload');

  expect(await screen.findByText(/Memo: Called/)).toBeOnTheScreen();
});

test('dismissing a typed cancellation reason asks first', async () => {
  const { user, pressButton, replaceText } = await renderEditor(
    createBackend(),
    { appointmentId: id },
  );
  await pressButton('Cancel appointment');
  await replaceText('Reason', 'Has a cold');

  await user.press(
    screen.getAllByLabelText('Dismiss', { includeHiddenElements: true }).at(-1),
  );

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the sheet stays mounted when the customer search opens', async () => {
  const backend = createBackend();
  backend.setResponse('GET /customers', { customers: [], has_more: false });
  const { pressButton } = await renderEditor(backend);
  const sheet = screen.getByLabelText('New appointment');

  await pressButton(/^Change/);

  expect(await screen.findByText('Keep Minji Kim')).toBeOnTheScreen();
  expect(sheet).toBeOnTheScreen();
});
