import { visitReceived } from './boardSlice';
import { selectVisits } from './pendingVisitsSlice';
import {
  buildBoard,
  buildVisit,
  buildWaitingVisit,
} from '../../dev/testing/fixtures/board';
import { createTestRuntime } from '../../dev/testing/renderWithApp';
import { api, type StreamEvent, type Visit } from '../services/api';
import { streamEventReceived } from '../services/stream/eventStream';

const expectedVisit = buildVisit({ version: 100 });
const waitingVisit = buildWaitingVisit({ version: 200 });

async function createBoard(initialVisits: Visit[]) {
  const { store, backend } = await createTestRuntime();
  const receiveEvent = (event: StreamEvent) =>
    store.dispatch(streamEventReceived(event));

  /** `eventInFlight` arrives after the request has started and before its response. */
  async function fetchBoard(
    visits: Visit[],
    eventInFlight?: StreamEvent,
    date = '2027-01-12',
  ) {
    backend.setResponder('GET /board', () => {
      if (eventInFlight) {
        receiveEvent(eventInFlight);
      }
      return { body: buildBoard(visits) };
    });
    await store
      .dispatch(
        api.endpoints.getBoard.initiate({ date }, { forceRefetch: true }),
      )
      .unwrap();
  }

  await fetchBoard(initialVisits);
  return {
    store,
    fetchBoard,
    receiveEvent,
    getVisits: () => selectVisits(store.getState()),
  };
}

test('a late event does not replace a newer visit', async () => {
  const board = await createBoard([waitingVisit]);

  board.receiveEvent({ type: 'visit.updated', visit: expectedVisit });

  expect(board.getVisits()).toEqual([waitingVisit]);
});

test('a slow refetch does not replace a newer visit', async () => {
  const board = await createBoard([expectedVisit]);

  await board.fetchBoard([expectedVisit], {
    type: 'visit.updated',
    visit: waitingVisit,
  });

  expect(board.getVisits()).toEqual([waitingVisit]);
});

test('a slow refetch does not drop a new visit', async () => {
  const board = await createBoard([]);

  await board.fetchBoard([], { type: 'visit.updated', visit: expectedVisit });

  expect(board.getVisits()).toEqual([expectedVisit]);
});

test('a slow refetch does not restore a removed visit', async () => {
  const board = await createBoard([expectedVisit]);

  await board.fetchBoard([expectedVisit], {
    type: 'visit.removed',
    id: expectedVisit.id,
  });

  expect(board.getVisits()).toEqual([]);
});

test('a slow refetch does not restore a visit that moved to another date', async () => {
  const board = await createBoard([expectedVisit]);

  await board.fetchBoard([expectedVisit], {
    type: 'visit.updated',
    visit: buildVisit({ date: '2027-01-13', version: 200 }),
  });

  expect(board.getVisits()).toEqual([]);
});

test('a late save response does not restore a removed visit', async () => {
  const board = await createBoard([expectedVisit]);
  board.receiveEvent({ type: 'visit.removed', id: expectedVisit.id });

  board.store.dispatch(visitReceived(waitingVisit));

  expect(board.getVisits()).toEqual([]);
});

test('a refetch drops a visit whose removal event was missed', async () => {
  const board = await createBoard([expectedVisit]);

  await board.fetchBoard([]);

  expect(board.getVisits()).toEqual([]);
});

test('a refetch keeps the identity of an unchanged visit', async () => {
  const board = await createBoard([expectedVisit]);
  const [stored] = board.getVisits();

  await board.fetchBoard([expectedVisit]);

  expect(board.getVisits()[0]).toBe(stored);
});

test('only today and the open date are retained', async () => {
  const board = await createBoard([expectedVisit]);

  await board.fetchBoard([], undefined, '2027-01-13');
  await board.fetchBoard([], undefined, '2027-01-14');

  expect(Object.keys(board.store.getState().board.days)).toEqual([
    '2027-01-12',
    '2027-01-14',
  ]);
  expect(board.getVisits()).toEqual([expectedVisit]);
});
