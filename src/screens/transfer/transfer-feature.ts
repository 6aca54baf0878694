import { useEffect } from 'react';
import { useSession } from '../../hooks/session/use-session';
import { startMetadataBackfill } from '../../services/metadata/metadata-backfill';
import { startPreviewBackfill } from '../../services/preview/preview-backfill';
import { watchSources } from '../../services/sources/source-checks';
import type { Feature } from '../feature';
import { freeSpaceView } from '../sources/free-space-view';
import { FreeSpaceScreen } from '../sources/FreeSpaceScreen';
import { SourceNotices } from '../sources/SourceNotices';
import { SourcesScreen } from '../sources/SourcesScreen';
import { importView } from './import-view';
import { ImportScreen } from './ImportScreen';
import { ShareReceiverScreen } from './ShareReceiverScreen';
import { useImportTasks } from './use-import-tasks';
import { useShareListener, useShareNavigation } from './use-share-tasks';

function SessionTasks(): null {
  const session = useSession();
  useImportTasks();
  useShareNavigation();
  useEffect(() => startPreviewBackfill(session), [session]);
  useEffect(() => void startMetadataBackfill(session), [session]);
  useEffect(() => watchSources(session), [session]);
  return null;
}

function AppTasks(): null {
  useShareListener();
  return null;
}

export const transferFeature: Feature = {
  routes: {
    Import: ImportScreen,
    ShareReceiver: ShareReceiverScreen,
    Sources: SourcesScreen,
    FreeSpace: FreeSpaceScreen,
  },
  operations: [importView, freeSpaceView],
  SessionTasks,
  StatusNotices: SourceNotices,
  AppTasks,
};
