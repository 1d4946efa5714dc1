import { createContext, useContext } from 'react';

export const ScrollToTopContext = createContext<() => void>(() => undefined);

/** Returns a function that scrolls the surrounding `Screen` to its top. */
export function useScrollToTop(): () => void {
  return useContext(ScrollToTopContext);
}
