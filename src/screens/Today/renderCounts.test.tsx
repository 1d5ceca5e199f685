import { act, screen } from '@testing-library/react-native';

import * as customerLabelModule from './CustomerLabel';
import * as timerModule from './useVisitTimer';
import {
  buildBoard,
  buildId,
  buildVisit,
  buildWaitingVisit,
} from '../../../dev/testing/fixtures/board';
import { renderBoard } from '../../../dev/testing/renderBoard';
import { api } from '../../services/api';

const WAITING_COUNT = 3;
const visits = Array.from({ length: 300 }, (_, index) =>
  (index < WAITING_COUNT ? buildWaitingVisit : buildVisit)({
    id: buildId(index),
    customer_id: buildId(index),
    customer_name: `Customer ${index}`,
  }),
);

// Each card renders one CustomerLabel, and each timer calls useVisitTimer once per render.
const labelSpy = jest.spyOn(customerLabelModule, 'CustomerLabel');
const timerSpy = jest.spyOn(timerModule, 'useVisitTimer');

const listRenderedCards = () =>
  labelSpy.mock.calls.map(([{ visit }]) => visit.customer_name);
const listRenderedTimers = () =>
  timerSpy.mock.calls.map(([visit]) => visit.customer_name);

async function renderBusyBoard() {
  const board = await renderBoard(visits);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect(new Set(listRenderedCards()).size).toBeGreaterThan(10);
  labelSpy.mockClear();
  timerSpy.mockClear();
  return board;
}

test('an event renders only its own card', async () => {
  const { receiveEvent } = await renderBusyBoard();

  await receiveEvent({
    type: 'visit.updated',
    visit: buildWaitingVisit({
      id: buildId(0),
      customer_name: 'Customer 0',
      status: 'in_progress',
      version: 200,
    }),
  });

  expect(listRenderedCards()).toEqual(['Customer 0']);
});

test('a clock tick renders only the running timers', async () => {
  const { setClock } = await renderBusyBoard();

  await setClock('2027-01-12T10:43:00-05:00');

  expect(listRenderedCards()).toEqual([]);
  expect(listRenderedTimers()).toEqual([
    'Customer 0',
    'Customer 1',
    'Customer 2',
  ]);
});

test('a poll renders only the card that changed', async () => {
  const { backend, store } = await renderBusyBoard();
  backend.setResponse(
    'GET /board',
    buildBoard(
      visits.map((visit, index) =>
        index === 1
          ? { ...visit, staff_name: 'Priya Nair', version: 200 }
          : visit,
      ),
    ),
  );

  await act(() => store.dispatch(api.util.invalidateTags(['room'])));

  await screen.findByText('Priya Nair');
  expect(listRenderedCards()).toEqual(['Customer 1']);
});
