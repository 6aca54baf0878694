import { Skia } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../../hooks/session/use-session';
import { createMemoryReader } from '../../lib/byte-io';
import type { Size } from '../../lib/geometry';
import {
  getPreviewKey,
  loadPagePreview,
  type PreviewKind,
} from '../../services/scan/page-previews';
import type { ScanPage } from '../../services/scan/scan-draft';
import { isInterruption } from '../../services/service-error';

export interface PreviewImage extends Size {
  readonly uri: string;
}

/** Both members are null while the first picture of a page is made. */
interface PreviewState {
  readonly image: PreviewImage | null;
  readonly error: unknown;
}

const PENDING_STATE = { pageId: null, image: null, error: null };

/** After an edit, the previous picture of the page stays until the new one is ready. */
export function usePagePreview(draftId: string, page: ScanPage, kind: PreviewKind): PreviewState {
  const session = useSession();
  const { mediaUriProvider } = session.platform;
  const [state, setState] = useState<PreviewState & { pageId: string | null }>(PENDING_STATE);
  const key = getPreviewKey(page, kind);
  const uri = state.image?.uri;

  const loadPreview = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const { jpeg, ...size } = await loadPagePreview(
        { session, draftId, signal },
        Skia,
        page,
        kind,
      );
      if (signal.aborted || session.signal.aborted) return;
      const content = { ...createMemoryReader(jpeg), mime: 'image/jpeg' };
      const image = { ...size, uri: mediaUriProvider.createUri(content) };
      setState({ pageId: page.id, image, error: null });
    } catch (error) {
      if (!signal.aborted && !isInterruption(error))
        setState({ pageId: page.id, image: null, error });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadPreview(controller.signal);
    return () => controller.abort();
  }, [key]);

  useEffect(
    () => (uri === undefined ? undefined : () => mediaUriProvider.revokeUri(uri)),
    [mediaUriProvider, uri],
  );

  return state.pageId === page.id ? state : PENDING_STATE;
}
