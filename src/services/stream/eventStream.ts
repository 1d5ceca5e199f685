import { createAction } from '@reduxjs/toolkit';

import { streamStatusChanged } from '../../store/connectionSlice';
import type { AppThunk } from '../../store/types';
import { addTagTypes, api, type StreamEvent } from '../api';

const POLL_INTERVAL_MS = 3_000;
/** Two missed heartbeats. A socket on a lost network can stay open without any error. */
const SILENCE_TIMEOUT_MS = 45_000;
/** Merges a burst of changes, such as a desktop import, into one refetch. */
const INVALIDATION_DELAY_MS = 50;

type Tag = (typeof addTagTypes)[number];

/** Lets slices apply the events that carry data. */
export const streamEventReceived = createAction<StreamEvent>(
  'stream/eventReceived',
);

/**
 * Keeps queries current for the session of `staffId`, and returns the function that stops it.
 * While the socket is down it polls and reconnects; polling also renews an expired access token.
 */
export function startEventStream(staffId: string): AppThunk<() => void> {
  return (dispatch, getState, { apiClient, device }) => {
    let socket: { close(): void } | null = null;
    let connectionId = 0;
    let lastActivityAt = Date.now();
    const staleTags = new Set<Tag>();
    let invalidationTimer: ReturnType<typeof setTimeout> | undefined;

    function invalidateTags(tags: readonly Tag[]) {
      tags.forEach(tag => staleTags.add(tag));
      invalidationTimer ??= setTimeout(() => {
        invalidationTimer = undefined;
        dispatch(api.util.invalidateTags([...staleTags]));
        staleTags.clear();
      }, INVALIDATION_DELAY_MS);
    }

    function handleEvent(event: StreamEvent) {
      lastActivityAt = Date.now();
      dispatch(streamEventReceived(event));
      if (event.type === 'resync') {
        dispatch(streamStatusChanged(true));
        invalidateTags(addTagTypes);
      } else if (event.type === 'entity.changed') {
        invalidateTags(addTagTypes.filter(tag => tag === event.entity));
      } else if (event.type !== 'heartbeat') {
        invalidateTags(['visit']);
      }
    }

    function disconnect() {
      connectionId += 1;
      socket?.close();
      socket = null;
      dispatch(streamStatusChanged(false));
    }

    async function connect() {
      disconnect();
      lastActivityAt = Date.now();
      const ownId = connectionId;
      // A refused handshake has no readable status, so an HTTP call checks the session first.
      const profileQuery = await dispatch(
        api.endpoints.getProfile.initiate(undefined, {
          forceRefetch: true,
          subscribe: false,
        }),
      );
      if (profileQuery.isError || ownId !== connectionId) {
        return;
      }
      const headers = await apiClient.getAuthHeaders(staffId);
      if (ownId !== connectionId) {
        return;
      }
      socket = device.openSocket(
        `${device.serverUrl.replace(/^http/, 'ws')}/visits/stream`,
        headers,
        {
          onMessage(data) {
            if (ownId === connectionId) {
              handleEvent(JSON.parse(data));
            }
          },
          onClose() {
            if (ownId === connectionId) {
              // Reconnecting at once only after a working connection avoids a tight retry loop.
              (getState().connection.isStreamLive ? connect : disconnect)();
            }
          },
        },
      );
    }

    function checkConnection() {
      if (!getState().connection.isStreamLive) {
        invalidateTags(addTagTypes);
      }
      if (
        !socket ||
        getState().connection.isOffline ||
        Date.now() - lastActivityAt > SILENCE_TIMEOUT_MS
      ) {
        connect();
      }
    }

    connect();
    const pollTimer = setInterval(checkConnection, POLL_INTERVAL_MS);
    const unsubscribe = device.subscribeToReconnect(connect);
    return () => {
      clearInterval(pollTimer);
      clearTimeout(invalidationTimer);
      unsubscribe();
      disconnect();
    };
  };
}
