import { utf8 } from '@scure/base';
import { z } from 'zod';

import { api, schemas, toApiError } from '../../../services/api';
import type { AppThunk, RootState } from '../../../store/types';

const KEY_PREFIX = 'chart.';
/** The limit of one encrypted value. */
const MAX_SNAPSHOT_BYTES = 700_000;

/** The response of each endpoint that a chart reads, with `{id: customerId}` as its argument. */
const snapshotSchema = z.object({
  getCustomer: schemas.GetCustomerResponse,
  getChartSummary: schemas.GetChartSummaryResponse,
  listChartNotes: schemas.ListChartNotesResponse,
  listProcedureRecords: schemas.ListProcedureRecordsResponse,
  listCustomerAppointments: schemas.ListCustomerAppointmentsResponse,
  listConsentDocuments: schemas.ListConsentDocumentsResponse,
  listPhotos: schemas.ListPhotosResponse,
});

export type ChartSnapshot = z.infer<typeof snapshotSchema>;

const ENDPOINT_NAMES = snapshotSchema.keyof().options;

type EndpointName = keyof ChartSnapshot;

function selectQuery(state: RootState, name: EndpointName, id: string) {
  return api.endpoints[name].select({ id })(state);
}

function subscribeToQuery(
  name: EndpointName,
  id: string,
): AppThunk<{ unsubscribe(): void }> {
  return api.endpoints[name].initiate({ id });
}

/** Loads every tab's first page and keeps it live. Returns the function that stops it. */
export function subscribeToChart(customerId: string): AppThunk<() => void> {
  return dispatch => {
    const subscriptions = ENDPOINT_NAMES.map(name =>
      dispatch(subscribeToQuery(name, customerId)),
    );
    return () => subscriptions.forEach(entry => entry.unsubscribe());
  };
}

/** Returns the chart's responses, or undefined unless the server has just confirmed them all. */
export function selectSnapshot(
  state: RootState,
  customerId: string,
): ChartSnapshot | undefined {
  const queries = ENDPOINT_NAMES.map(
    name => [name, selectQuery(state, name, customerId)] as const,
  );
  return queries.every(([, query]) => query.isSuccess)
    ? (Object.fromEntries(
        queries.map(([name, query]) => [name, query.data]),
      ) as ChartSnapshot)
    : undefined;
}

/** Returns the endpoints that have no data and no prospect of getting it from the server. */
export function selectUnavailableEndpoints(
  state: RootState,
  customerId: string,
): EndpointName[] {
  return ENDPOINT_NAMES.filter(name => {
    const { data, error } = selectQuery(state, name, customerId);
    return (
      !data &&
      (state.connection.isOffline ||
        (error && toApiError(error).code === 'timeout'))
    );
  });
}

/** An empty next_cursor marks the page as incomplete without naming a page to request. */
function limitPage<Item>(
  page: { items: Item[]; next_cursor: string | null },
  maxItemCount: number,
) {
  return page.items.length > maxItemCount
    ? { items: page.items.slice(0, maxItemCount), next_cursor: '' }
    : page;
}

/** Drops the oldest notes and procedure records of a chart whose text exceeds the storage limit. */
function fitSnapshot(snapshot: ChartSnapshot): ChartSnapshot {
  const { listChartNotes, listProcedureRecords } = snapshot;
  const itemCount = Math.max(
    listChartNotes.items.length,
    listProcedureRecords.items.length,
  );
  if (
    itemCount === 0 ||
    utf8.decode(JSON.stringify(snapshot)).length <= MAX_SNAPSHOT_BYTES
  ) {
    return snapshot;
  }
  const maxItemCount = Math.floor(itemCount / 2);
  return fitSnapshot({
    ...snapshot,
    listChartNotes: limitPage(listChartNotes, maxItemCount),
    listProcedureRecords: limitPage(listProcedureRecords, maxItemCount),
  });
}

/** Stores the snapshot, and removes those of charts that have left the recently opened list. */
export function storeSnapshot(
  snapshot: ChartSnapshot,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { cache }) => {
    await cache.writeEntry(
      KEY_PREFIX + snapshot.getCustomer.id,
      fitSnapshot(snapshot),
    );
    const keys = await cache.listKeys();
    const recentKeys = getState().recentCustomers.customers.map(
      customer => KEY_PREFIX + customer.id,
    );
    await Promise.all(
      keys
        .filter(key => key.startsWith(KEY_PREFIX) && !recentKeys.includes(key))
        .map(cache.removeEntry),
    );
  };
}

/**
 * Fills the unavailable queries of subscribeToChart from the stored snapshot, so that tabs need no offline code.
 * Resolves to the server's time when the snapshot was stored, or undefined if there is none.
 */
export function restoreSnapshot(
  customerId: string,
): AppThunk<Promise<number | undefined>> {
  return async (dispatch, getState, { cache }) => {
    const entry = await cache.readEntry(
      KEY_PREFIX + customerId,
      snapshotSchema,
    );
    if (!entry) {
      return undefined;
    }
    const names = selectUnavailableEndpoints(getState(), customerId);
    dispatch(
      api.util.upsertQueryEntries(
        names.map(endpointName => ({
          endpointName,
          arg: { id: customerId },
          value: entry.value[endpointName],
        })),
        // The queries stay pending or failed, so selectSnapshot does not take this data for new.
        { keepRequestState: true },
      ),
    );
    return entry.savedAt + getState().clock.offsetMs;
  };
}
