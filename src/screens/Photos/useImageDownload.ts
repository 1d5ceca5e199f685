import { useEffect, useState } from 'react';

import { useAppDispatch, useIsOffline } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

export interface ImageDownload {
  uri?: string;
  error?: unknown;
  retry(): void;
}

/**
 * Runs `loadImage` until it has returned a URI, and aborts it on unmount. A reconnection or a new
 * `loadImage` retries a failure. To show another image, give the view another `key`.
 */
export function useImageDownload(
  loadImage: (signal: AbortSignal) => AppThunk<Promise<string>>,
  cachedUri?: string,
): ImageDownload {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [state, setState] = useState<Omit<ImageDownload, 'retry'>>({
    uri: cachedUri,
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (state.uri !== undefined) {
      return;
    }
    const controller = new AbortController();
    dispatch(loadImage(controller.signal)).then(
      uri => setState({ uri }),
      error => controller.signal.aborted || setState({ error }),
    );
    return () => controller.abort();
  }, [dispatch, loadImage, state.uri, attemptCount, isOffline]);

  return {
    ...state,
    retry() {
      setState({});
      setAttemptCount(attemptCount + 1);
    },
  };
}
