import { createContext, useContext } from 'react';

export const ScreenActiveContext = createContext(true);

/** False while another screen covers this one. Unlike `useIsFocused`, needs no navigator. */
export function useIsScreenActive(): boolean {
  return useContext(ScreenActiveContext);
}
