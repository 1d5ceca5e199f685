import { v4 as generateUuid } from 'uuid';

import {
  type RequestResult,
  sendRequest,
} from '../../../services/api/sendRequest';
import type { StringStorage } from '../../../services/device/DeviceServices';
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

function postOpening({
  staffId,
  customerId,
  openedAt,
}: ChartOpening): AppThunk<Promise<RequestResult>> {
  return sendRequest(
    {
      method: 'POST',
      url: `/customers/${customerId}/chart-openings`,
      data: { opened_at: openedAt },
    },
    staffId,
  );
}

/** Resolves to null for an unreadable entry, which stays stored because the failure may be transient. */
async function readOpening(
  storage: StringStorage,
  key: string,
): Promise<ChartOpening | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
}

/** Sends the stored openings of everyone who is signed in, each with their own session. */
export function sendChartOpenings(): AppThunk<Promise<void>> {
  return (dispatch, getState, { encryptedStorage }) =>
    enqueueTask(async () => {
      const keys = await encryptedStorage.getAllKeys();
      for (const key of keys.filter(name => name.startsWith(KEY_PREFIX))) {
        const opening = await readOpening(encryptedStorage, key);
        if (
          !opening ||
          !getState().session.profilesByStaffId[opening.staffId]
        ) {
          continue;
        }
        const { error } = await dispatch(postOpening(opening));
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
export function queueChartOpening(
  staffId: string,
  customerId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { encryptedStorage }) => {
    const opening: ChartOpening = {
      staffId,
      customerId,
      openedAt: new Date(getServerTime(getState())).toISOString(),
    };
    try {
      await encryptedStorage.setItem(
        KEY_PREFIX + generateUuid(),
        JSON.stringify(opening),
      );
    } catch {
      // A full disk must not keep the opening out of the audit log.
      await dispatch(postOpening(opening));
    }
    await dispatch(sendChartOpenings());
  };
}
