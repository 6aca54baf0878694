import { useId, useLayoutEffect } from 'react';
import type { IconName } from '../components/primitives/Icon';
import { useStore } from '../hooks/app/use-store';
import { setOverlayEntry, type ToastAction } from '../hooks/feedback/use-overlays';
import { useSession } from '../hooks/session/use-session';
import { defineSessionState } from '../services/session/session-state';
import { createStore } from '../services/store';

/** Most urgent first. */
const URGENCIES = [
  'damage',
  'viewOnly',
  'unfinishedWork',
  'newPhotos',
  'backup',
  'expiry',
] as const;

/** A lasting condition that the Gallery's status line reports. */
export interface StatusNotice {
  readonly urgency: (typeof URGENCIES)[number];
  readonly icon: IconName;
  /** About 35 characters fit on one line. */
  readonly message: string;
  readonly action?: ToastAction;
  /** Its label is for a screen reader. */
  readonly dismissal?: ToastAction;
}

const getNoticeStore = defineSessionState(() =>
  createStore<ReadonlyMap<string, StatusNotice>>(new Map()),
);

/** Lists `notice` for as long as the caller is mounted and passes one. */
export function useStatusNotice(notice: StatusNotice | null): void {
  const store = getNoticeStore(useSession());
  const key = useId();
  // Two effects, so that an update keeps its order among notices of equal urgency.
  useLayoutEffect(() => setOverlayEntry(store, key, notice), [key, notice, store]);
  useLayoutEffect(() => () => setOverlayEntry(store, key, null), [key, store]);
}

/** Most urgent first. */
export function useStatusNotices(): StatusNotice[] {
  const notices = [...useStore(getNoticeStore(useSession())).values()];
  return URGENCIES.flatMap((urgency) => notices.filter((notice) => notice.urgency === urgency));
}
