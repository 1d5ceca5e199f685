import { useEffect, useState } from 'react';

import type { PhotoVariant } from '../../services/api';
import { useAppServices } from '../../services/AppServices';
import { loadPhotoImage } from '../../services/uploads/loadPhotoImage';
import {
  useAppDispatch,
  useAppSelector,
  useIsOffline,
} from '../../store/hooks';
import { selectUpload } from '../../store/uploadsSlice';

interface PhotoImageState {
  uri?: string;
  error?: unknown;
}

/** Loads a photo while its view is mounted. The view needs a `key`, because the arguments may not change. */
export function usePhotoImage(
  photoId: string,
  variant: PhotoVariant,
): PhotoImageState & { retry(): void } {
  const dispatch = useAppDispatch();
  const { imageCache } = useAppServices();
  const [state, setState] = useState<PhotoImageState>(() => ({
    uri: imageCache.getImage(photoId, variant),
  }));
  const [attemptCount, setAttemptCount] = useState(0);
  // A reconnection or a finished upload also retries a failed load.
  const isOffline = useIsOffline();
  const isUploaded = useAppSelector(
    root => selectUpload(root, photoId)?.status === 'done',
  );

  useEffect(() => {
    if (state.uri !== undefined) {
      return;
    }
    const controller = new AbortController();
    dispatch(loadPhotoImage(photoId, variant, controller.signal)).then(
      uri => setState({ uri }),
      error => controller.signal.aborted || setState({ error }),
    );
    return () => controller.abort();
  }, [
    dispatch,
    photoId,
    variant,
    state.uri,
    attemptCount,
    isOffline,
    isUploaded,
  ]);

  return {
    ...state,
    retry() {
      setState({});
      setAttemptCount(attemptCount + 1);
    },
  };
}
