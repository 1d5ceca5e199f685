import { screen } from '@testing-library/react-native';

import { buildWaitingVisit } from '../../../dev/testing/fixtures/board';
import { buildProfile } from '../../../dev/testing/fixtures/session';
import { renderBoard, withinRegion } from '../../../dev/testing/renderBoard';

const waitingVisit = buildWaitingVisit();
const startedVisit = buildWaitingVisit({
  status: 'in_progress',
  previous_status: 'waiting',
  version: 200,
  updated_at: '2027-01-12T15:42:00.000002Z',
});
const VISIT_PATH = `/visits/${waitingVisit.id}`;

function getStartButton() {
  return screen.getByRole('button', { name: 'Start: Mira Holt' });
}

test('a card moves before the server answers', async () => {
  const { backend, user } = await renderBoard([waitingVisit]);
  backend.setResponder(`PUT ${VISIT_PATH}`, () => new Promise(() => {}));

  await user.press(getStartButton());

  expect(withinRegion('In progress').getByText('Mira Holt')).toBeOnTheScreen();
});

test('a refused card moves back with the reason', async () => {
  const { backend, user } = await renderBoard([waitingVisit]);
  backend.setError(`PUT ${VISIT_PATH}`, 422, 'room_archived');

  await user.press(getStartButton());

  expect(
    await screen.findByText(/That room is no longer in use/),
  ).toBeOnTheScreen();
  expect(withinRegion('Waiting').getByText('Mira Holt')).toBeOnTheScreen();
});

test('a stale move shows the latest visit', async () => {
  const { backend, user } = await renderBoard([waitingVisit]);
  backend.setError(`PUT ${VISIT_PATH}`, 409, 'stale');
  backend.setResponse(
    `GET ${VISIT_PATH}`,
    buildWaitingVisit({ status: 'discharged', version: 200 }),
  );

  await user.press(getStartButton());

  expect(await screen.findByText(/updated elsewhere/)).toBeOnTheScreen();
  expect(withinRegion('Discharged').getByText('Mira Holt')).toBeOnTheScreen();
});

test('a stored move whose response is lost counts as saved', async () => {
  const { backend, user } = await renderBoard([waitingVisit]);
  backend.setResponder(`PUT ${VISIT_PATH}`, () => 'timeout');
  backend.setResponse(`GET ${VISIT_PATH}`, startedVisit);

  await user.press(getStartButton());

  expect(await screen.findByText('Mira Holt is in progress')).toBeOnTheScreen();
});

test('a move that times out without being stored can be retried', async () => {
  const { backend, user } = await renderBoard([waitingVisit]);
  backend.setResponder(`PUT ${VISIT_PATH}`, () => 'timeout');
  backend.setResponse(`GET ${VISIT_PATH}`, waitingVisit);
  await user.press(getStartButton());
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  backend.setResponse(`PUT ${VISIT_PATH}`, startedVisit);

  await user.press(retryButton);

  expect(await screen.findByText('Mira Holt is in progress')).toBeOnTheScreen();
});

test('the toast undoes exactly the step that it announced', async () => {
  const { backend, user } = await renderBoard([waitingVisit]);
  backend.setResponse(`PUT ${VISIT_PATH}`, startedVisit);
  backend.setResponse(`POST ${VISIT_PATH}/undo`, {
    visit: { ...waitingVisit, version: 300 },
  });
  await user.press(getStartButton());

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(
    await screen.findByText('Mira Holt is back in Waiting'),
  ).toBeOnTheScreen();
  expect(
    backend.getRequests(`POST ${VISIT_PATH}/undo`)[0]?.headers[
      'If-Unmodified-Since'
    ],
  ).toBe(startedVisit.updated_at);
});

test('a nurse is not offered undo', async () => {
  const { backend, user } = await renderBoard([waitingVisit], {
    profile: buildProfile({ role: 'nurse', permissions: [] }),
  });
  backend.setResponse(`PUT ${VISIT_PATH}`, startedVisit);

  await user.press(getStartButton());

  await screen.findByText('Mira Holt is in progress');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
