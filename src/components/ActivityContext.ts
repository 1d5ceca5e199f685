import { createContext } from 'react';

/** Restarts the idle lock's timer, for input that is not a touch: keyboards and screen readers. */
export const ActivityContext = createContext<() => void>(() => {});
