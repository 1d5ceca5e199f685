import {
  restoreSnapshot,
  selectSnapshot,
  storeSnapshot,
  subscribeToChart,
} from './chartCache';
import {
  buildChartNote,
  setChartResponses,
} from '../../../../dev/testing/fixtures/chart';
import { buildCustomer } from '../../../../dev/testing/fixtures/customers';
import { createTestRuntime } from '../../../../dev/testing/renderWithApp';
import { api, type ChartNote } from '../../../services/api';
import { serverUnreachable } from '../../../store/connectionSlice';
import { recordChartOpened } from '../../../store/recentCustomersSlice';

type TestRuntime = Awaited<ReturnType<typeof createTestRuntime>>;

function buildCustomerId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

async function storeChart(
  { backend, store }: TestRuntime,
  id: string,
  notes: ChartNote[] = [],
) {
  const customer = buildCustomer({ id });
  setChartResponses(backend, customer, notes);
  store.dispatch(recordChartOpened(customer));
  store.dispatch(subscribeToChart(id));
  await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
  await store.dispatch(storeSnapshot(selectSnapshot(store.getState(), id)!));
}

/** Restores the chart while its requests are still running, as happens when it opens offline. */
async function restoreOffline({ backend, store }: TestRuntime, id: string) {
  backend.requests.forEach(({ route }) =>
    backend.setResponder(route, () => new Promise(() => undefined)),
  );
  store.dispatch(api.util.resetApiState());
  store.dispatch(serverUnreachable());
  store.dispatch(subscribeToChart(id));
  await store.dispatch(restoreSnapshot(id));
  return api.endpoints.listChartNotes.select({ id })(store.getState()).data;
}

test('the 51st chart evicts the one opened longest ago', async () => {
  const runtime = await createTestRuntime();

  for (let index = 0; index <= 50; index += 1) {
    await storeChart(runtime, buildCustomerId(index));
  }

  const keys = await runtime.services.cache.listKeys();
  expect(keys.filter(key => key.startsWith('chart.'))).toHaveLength(50);
  expect(keys).not.toContain(`chart.${buildCustomerId(0)}`);
});

test('restored data is not stored again, which would extend its lifetime', async () => {
  const runtime = await createTestRuntime();
  const id = buildCustomerId(1);
  await storeChart(runtime, id, [buildChartNote()]);

  const notePage = await restoreOffline(runtime, id);

  expect(notePage?.items).toEqual([buildChartNote()]);
  expect(selectSnapshot(runtime.store.getState(), id)).toBeUndefined();
});

test('a chart over the storage limit keeps its newest notes and is marked incomplete', async () => {
  const runtime = await createTestRuntime();
  const id = buildCustomerId(1);
  const notes = ['a', 'b'].map(letter =>
    buildChartNote({ body: letter.repeat(400_000) }),
  );
  await storeChart(runtime, id, notes);

  const notePage = await restoreOffline(runtime, id);

  expect(notePage?.items.map(note => note.body[0])).toEqual(['a']);
  expect(notePage?.next_cursor).not.toBeNull();
});
