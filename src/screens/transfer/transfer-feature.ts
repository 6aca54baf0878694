import { useEffect } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { startMetadataBackfill } from '../../services/metadata/metadata-backfill';
import { startPreviewBackfill } from '../../services/preview/preview-backfill';
import type { Feature } from '../feature';
import { importView } from './import-view';
import { ImportScreen } from './ImportScreen';
import { ShareReceiverScreen } from './ShareReceiverScreen';
import { useImportTasks } from './use-import-tasks';
import { useShareListener, useShareNavigation } from './use-share-tasks';

function SessionTasks(): null {
  const platform = usePlatform();
  const session = useSession();
  useImportTasks();
  useShareNavigation();
  useEffect(() => startPreviewBackfill(platform, session), [platform, session]);
  useEffect(() => void startMetadataBackfill(session), [session]);
  return null;
}

function AppTasks(): null {
  useShareListener();
  return null;
}

export const transferFeature: Feature = {
  routes: { Import: ImportScreen, ShareReceiver: ShareReceiverScreen },
  operations: [importView],
  SessionTasks,
  AppTasks,
};
