import { createContext, useContext } from 'react';

export const GuestViewContext = createContext(false);

/** In the guest view, nothing may write to the vault, navigate or open another app. */
export function useIsGuestView(): boolean {
  return useContext(GuestViewContext);
}
