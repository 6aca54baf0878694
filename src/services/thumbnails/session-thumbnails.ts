import { requestPreview } from '../preview/preview-backfill';
import { defineSessionState } from '../session/session-state';
import { ThumbnailLoader } from './thumbnail-loader';

export const getThumbnailLoader = defineSessionState(
  (session) =>
    new ThumbnailLoader({
      vault: session.vault,
      onDamaged: (itemId) => requestPreview(session, itemId),
    }),
);
