import { startEventStream } from './eventStream';
import type { FakeBackend } from '../../../dev/testing/FakeBackend';
import {
  buildBoard,
  buildVisit,
  buildWaitingVisit,
} from '../../../dev/testing/fixtures/board';
import { createTestRuntime } from '../../../dev/testing/renderWithApp';
import { selectVisits } from '../../store/pendingVisitsSlice';
import { api } from '../api';

const SETTLE_MS = 500;
const waitingVisit = buildWaitingVisit({ version: 200 });

let stopStream: () => void;
afterEach(() => stopStream());

async function openLiveBoard() {
  const runtime = await createTestRuntime();
  const { backend, store, profile } = runtime;
  backend.setResponse('GET /board', buildBoard([buildVisit()]));
  store.dispatch(api.endpoints.getBoard.initiate({ date: '2027-01-12' }));
  stopStream = store.dispatch(startEventStream(profile.staff_id));
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  backend.emitEvent({ type: 'resync' });
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  return runtime;
}

async function closeSockets(backend: FakeBackend) {
  [...backend.sockets].forEach(socket => socket.onClose());
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
}

test('the board still updates after the access token expires', async () => {
  const { backend, store, profile } = await openLiveBoard();
  backend.setResponse('POST /auth/refresh', { access_token: 'access-2' });
  backend.setResponder('GET /auth/profile', request =>
    request.headers.Authorization === 'Bearer access-2'
      ? { body: profile }
      : { status: 401, body: { code: 'invalid_token' } },
  );

  await closeSockets(backend);
  backend.emitEvent({ type: 'visit.updated', visit: waitingVisit });

  expect(selectVisits(store.getState())).toEqual([waitingVisit]);
});

test('the board is refetched after a reconnect', async () => {
  const { backend, store } = await openLiveBoard();
  await closeSockets(backend);
  backend.setResponse('GET /board', buildBoard([waitingVisit]));

  backend.emitEvent({ type: 'resync' });
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect(selectVisits(store.getState())).toEqual([waitingVisit]);
});

test('a visit event does not refetch the board', async () => {
  const { backend } = await openLiveBoard();
  const requestCount = backend.getRequests('GET /board').length;

  backend.emitEvent({ type: 'visit.updated', visit: waitingVisit });
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect(backend.getRequests('GET /board')).toHaveLength(requestCount);
});
