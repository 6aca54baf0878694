import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useToast } from '../../hooks/feedback/use-toast';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { useActivity } from '../../hooks/session/use-activity';
import { getSlideshowStep, type SlideStatus } from '../../lib/viewer/slideshow';
import type { ViewerPosition } from '../../lib/viewer/viewer-position';
import { t } from '../../messages/translate';
import type { PageProps } from './page-props';
import type { ViewerPaging } from './use-viewer-position';

const STILL_DURATION_MS = 4000;
/** A slideshow suspends auto-lock, so one that is stuck on a paused video or a read must end. */
const STALL_TIMEOUT_MS = 30_000;

/** Tells the slideshow about a page. `pending` is the default, and need not be reported. */
export function useSlideStatus(page: PageProps, status: SlideStatus): void {
  const { item, isSlideshow, onSlideStatusChange } = page;
  useEffect(() => {
    if (!isSlideshow || status === 'pending') return;
    onSlideStatusChange(item.id, status);
    return () => onSlideStatusChange(item.id, 'pending');
  }, [item.id, isSlideshow, onSlideStatusChange, status]);
}

/** Turns the pages while `paging.isSlideshow` is set. It does not loop, so auto-lock resumes. */
export function useSlideshow(
  { item, nextItem }: ViewerPosition,
  { isSlideshow, setIsSlideshow, pageOffset, selectPage }: ViewerPaging,
): PageProps['onSlideStatusChange'] {
  const { showToast } = useToast();
  const isScreenActive = useIsScreenActive();
  const [statuses, setStatuses] = useState<ReadonlyMap<string, SlideStatus>>(new Map());
  const setStatus = useCallback((itemId: string, status: SlideStatus) => {
    setStatuses((previousStatuses) => {
      const nextStatuses = new Map(previousStatuses).set(itemId, status);
      if (status === 'pending') nextStatuses.delete(itemId);
      return nextStatuses;
    });
  }, []);
  const getStatus = (itemId: string): SlideStatus => statuses.get(itemId) ?? 'pending';
  const status = getStatus(item.id);
  const nextSlide = nextItem && { kind: nextItem.kind, status: getStatus(nextItem.id) };
  const step = isScreenActive ? getSlideshowStep(status, nextSlide) : 'finish';
  useActivity(isSlideshow);

  useEffect(() => {
    if (status !== 'still') return;
    const timer = setTimeout(() => setStatus(item.id, 'ended'), STILL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [item.id, status, setStatus]);

  const showNextSlide = useEffectEvent(() => selectPage(pageOffset + 1));
  useEffect(() => {
    if (!isSlideshow) return;
    if (step === 'advance') showNextSlide();
    if (step === 'finish') setIsSlideshow(false);
    if (step !== 'wait') return;
    const timer = setTimeout(() => {
      setIsSlideshow(false);
      showToast(t('viewer.slideshow.stalled'));
    }, STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [item.id, isSlideshow, step, setIsSlideshow, showToast]);

  return setStatus;
}
