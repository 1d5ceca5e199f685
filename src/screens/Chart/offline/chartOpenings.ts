import { v4 as generateUuid } from 'uuid';

import { sendRequest } from '../../../services/api/sendRequest';
import { getServerTime } from '../../../store/clockSlice';
import type { AppThunk } from '../../../store/types';
import { createTaskQueue } from '../createTaskQueue';

/** Not a cache key: an unsent opening survives sign-out and never expires. */
const KEY_PREFIX = 'audit.';

interface ChartOpening {
  staffId: string;
  customerId: string;
  openedAt: string;
}

const enqueueTask = createTaskQueue();

/** Sends the stored openings of everyone who is signed in, each with their own session. */
export function sendChartOpenings(): AppThunk<Promise<void>> {
  return (dispatch, getState, { encryptedStorage }) =>
    enqueueTask(async () => {
      const keys = await encryptedStorage.getAllKeys();
      for (const key of keys.filter(name => name.startsWith(KEY_PREFIX))) {
        const json = await encryptedStorage.getItem(key);
        const opening: ChartOpening | null = JSON.parse(json ?? 'null');
        if (
          !opening ||
          !getState().session.profilesByStaffId[opening.staffId]
        ) {
          continue;
        }
        const { error } = await dispatch(
          sendRequest(
            {
              method: 'POST',
              url: `/customers/${opening.customerId}/chart-openings`,
              data: { opened_at: opening.openedAt },
            },
            opening.staffId,
          ),
        );
        if (!error || error.code === 'not_found') {
          await encryptedStorage.removeItem(key);
        } else if (error.status === undefined) {
          // The server is unreachable, so the remaining requests would fail too.
          return;
        }
      }
    });
}

/** Stores the opening before sending it, so that neither a lost connection nor a restart drops it. */
export function queueChartOpening(customerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { encryptedStorage }) => {
    const state = getState();
    const opening = {
      staffId: state.session.activeStaffId,
      customerId,
      openedAt: new Date(getServerTime(state)).toISOString(),
    };
    await encryptedStorage.setItem(
      KEY_PREFIX + generateUuid(),
      JSON.stringify(opening),
    );
    await dispatch(sendChartOpenings());
  };
}
