import { act, screen } from '@testing-library/react-native';

import { TodayScreen } from './TodayScreen';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import {
  buildBoard,
  buildId,
  buildVisit,
  buildWaitingVisit,
} from '../../../dev/testing/fixtures/board';
import { buildCustomer } from '../../../dev/testing/fixtures/customers';
import { renderBoard, withinRegion } from '../../../dev/testing/renderBoard';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { serverUnreachable } from '../../store/connectionSlice';
import { tones } from '../../styles';

const AFTER_MIDNIGHT = '2027-01-13T00:01:00-05:00';

test('an 11:00 booking is still expected at 15:00, and marked late', async () => {
  const { setClock } = await renderBoard([buildVisit()]);

  await setClock('2027-01-12T15:00:00-05:00');

  expect(withinRegion('Expected').getByText('4 h late')).toBeOnTheScreen();
});

test('a wait turns red at 20 minutes', async () => {
  const { setClock } = await renderBoard([buildWaitingVisit()]);

  await setClock('2027-01-12T10:51:00-05:00');
  expect(screen.getByText('19 min')).toHaveStyle({
    color: tones.warning.foreground,
  });
  await setClock('2027-01-12T10:52:00-05:00');
  expect(screen.getByText('20 min')).toHaveStyle({
    color: tones.error.foreground,
  });
});

test('two customers with one name show their birth dates', async () => {
  await renderBoard([
    buildVisit(),
    buildVisit({
      id: buildId(2),
      customer_id: buildId(3),
      birth_date: '2010-09-30',
    }),
  ]);

  expect(screen.getByText('Born 2 Apr 1988')).toBeOnTheScreen();
  expect(screen.getByText('Born 30 Sep 2010')).toBeOnTheScreen();
});

test('one customer with two visits shows no birth date', async () => {
  await renderBoard([buildVisit(), buildVisit({ id: buildId(2) })]);

  expect(screen.queryByText(/^Born/)).toBeNull();
});

test('a card names the alerts of its customer', async () => {
  await renderBoard([buildVisit({ alerts: ['Allergy: latex'] })]);

  expect(screen.getByLabelText('Alerts: Allergy: latex')).toBeOnTheScreen();
});

test('a card says that its appointment was cancelled', async () => {
  await renderBoard([buildWaitingVisit({ is_appointment_cancelled: true })]);

  expect(screen.getByText('Booking cancelled')).toBeOnTheScreen();
});

test('the rooms view lists customers without a room', async () => {
  const { user } = await renderBoard([buildWaitingVisit({ room_id: null })]);

  await user.press(screen.getByRole('tab', { name: 'Rooms' }));

  expect(withinRegion('No room yet').getByText('Mira Holt')).toBeOnTheScreen();
});

test('a filter does not make an occupied room look free', async () => {
  const { user } = await renderBoard([buildWaitingVisit()]);
  await user.press(screen.getByRole('tab', { name: 'Rooms' }));

  await user.press(screen.getByRole('button', { name: 'Find by name' }));
  await user.type(screen.getByLabelText('Find by name'), 'zed');

  expect(
    withinRegion('Treatment 1').getByText('1 hidden by the filter'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Free')).toBeNull();
});

test('a filter does not make a column look empty', async () => {
  const { user } = await renderBoard([
    buildWaitingVisit(),
    buildVisit({ id: buildId(2), customer_name: 'Zed Okafor' }),
  ]);

  await user.press(screen.getByRole('button', { name: 'Find by name' }));
  await user.type(screen.getByLabelText('Find by name'), 'zed');

  expect(
    withinRegion('Waiting').getByText('1 hidden by the filter'),
  ).toBeOnTheScreen();
});

test('a board opened on tomorrow follows the date once it is today', async () => {
  const { user, setClock } = await renderBoard([buildVisit()]);
  await user.press(screen.getByRole('button', { name: /Open another date/ }));
  await user.press(
    screen.getByRole('radio', { name: 'Wednesday, 13 January' }),
  );

  await setClock(AFTER_MIDNIGHT);
  await setClock('2027-01-14T00:01:00-05:00');

  expect(await screen.findByText('Thursday, 14 January')).toBeOnTheScreen();
});

test('at midnight the board moves to the new date and marks who is still here', async () => {
  const { backend, setClock } = await renderBoard([buildWaitingVisit()]);
  backend.setResponse(
    'GET /board',
    buildBoard([buildWaitingVisit()], { today: '2027-01-13' }),
  );

  await setClock(AFTER_MIDNIGHT);

  expect(await screen.findByText('Here since Tue, 12 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Wednesday, 13 January')).toBeOnTheScreen();
});

test('offline after midnight, the last board stays readable under its own date', async () => {
  const { backend, setClock } = await renderBoard([buildVisit()]);
  backend.setResponder('GET /board', () => 'offline');

  await setClock(AFTER_MIDNIGHT);

  expect(await screen.findByText('Mira Holt')).toBeOnTheScreen();
  expect(screen.getByText('Tuesday, 12 January')).toBeOnTheScreen();
});

test('offline, a card cannot be moved', async () => {
  const { store } = await renderBoard([buildVisit()]);

  await act(() => store.dispatch(serverUnreachable()));

  expect(
    screen.getByRole('button', { name: 'Check in: Mira Holt' }),
  ).toBeDisabled();
});

test('a board that times out loads on retry', async () => {
  const backend = new FakeBackend();
  backend.setResponder('GET /board', () => 'timeout');
  const { user } = await renderWithApp(<TodayScreen />, { backend });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  backend.setResponse('GET /board', buildBoard([buildVisit()]));

  await user.press(retryButton);

  expect(await screen.findByText('Mira Holt')).toBeOnTheScreen();
});

test('the next visit starts with the customer of the card', async () => {
  const visit = buildWaitingVisit({ status: 'discharged' });
  const { backend, user } = await renderBoard([visit]);
  backend.setResponse(
    `GET /customers/${visit.customer_id}`,
    buildCustomer({ id: visit.customer_id, chart_no: '10517' }),
  );

  await user.press(
    screen.getByRole('button', { name: 'More actions: Mira Holt' }),
  );
  await user.press(screen.getByRole('button', { name: /Book next visit/ }));

  expect(await screen.findByText(/^#10517/)).toBeOnTheScreen();
});

test('a search on a phone opens the column that has the match', async () => {
  const { user } = await renderBoard([buildWaitingVisit()], {
    window: { width: 390 },
  });
  await user.press(screen.getByRole('button', { name: 'Board options' }));
  await user.press(screen.getByRole('button', { name: /Find by name/ }));

  await user.type(screen.getByLabelText('Find by name'), 'mira');

  expect(withinRegion('Waiting').getByText('Mira Holt')).toBeOnTheScreen();
});

test('large text on a tablet in portrait shows one column', async () => {
  await renderBoard([buildVisit()], { window: { fontScale: 2 } });

  expect(withinRegion('Expected').getByText('Mira Holt')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Waiting')).toBeNull();
});

test.each([
  ['waiting', 'Any clinician'],
  ['in_progress', 'No staff assigned'],
  ['discharged', 'No staff assigned'],
])('a visit without staff that is %s reads “%s”', async (status, label) => {
  await renderBoard([
    buildWaitingVisit({ status, staff_id: null, staff_name: null }),
  ]);

  expect(screen.getByText(label)).toBeOnTheScreen();
});
