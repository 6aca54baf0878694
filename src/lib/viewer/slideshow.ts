import type { Item } from '../vault';

/** `still`: a decoded photo, or a message. `pending`: loading, buffering or paused. */
export type SlideStatus = 'pending' | 'still' | 'playing' | 'ended';

type SlideshowStep = 'show' | 'wait' | 'advance' | 'finish';

/** Papers are left out, so that a passport does not appear among the holiday photos. */
export function isSlide({ kind, isDocument }: Item): boolean {
  return (kind === 'photo' || kind === 'video') && !isDocument;
}

/** A `still` slide counts as `ended` once its time is up. */
export function getSlideshowStep(
  status: SlideStatus,
  nextSlide: { readonly kind: Item['kind']; readonly status: SlideStatus } | undefined,
): SlideshowStep {
  if (status === 'pending') return 'wait';
  if (status !== 'ended') return 'show';
  if (!nextSlide) return 'finish';
  // A video is opened only once it is the current page.
  return nextSlide.kind === 'photo' && nextSlide.status === 'pending' ? 'wait' : 'advance';
}
