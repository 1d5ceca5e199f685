import { type RefObject, useEffect, useRef } from 'react';

/** Lets an asynchronous handler check that its component has not been closed meanwhile. */
export function useIsMounted(): RefObject<boolean> {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}
