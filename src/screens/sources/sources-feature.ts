import { useEffect } from 'react';
import { useSession } from '../../hooks/session/use-session';
import { describeFreedSpace } from '../../messages/source-messages';
import { freeSpaceOperation } from '../../services/sources/free-space-operation';
import { watchSources } from '../../services/sources/source-checks';
import type { Feature } from '../feature';
import { defineOperationView } from '../operation-view';
import { FreeSpaceScreen } from './FreeSpaceScreen';
import { SourceNotices } from './SourceNotices';
import { SourcesScreen } from './SourcesScreen';

const freeSpaceView = defineOperationView(freeSpaceOperation, {
  route: 'FreeSpace',
  describeOutcome(outcome) {
    const { stopCode, keptCount } = outcome;
    const description = describeFreedSpace(outcome);
    if (stopCode && stopCode !== 'cancelled') return { ...description, tone: 'failure' };
    return { ...description, tone: keptCount > 0 ? 'notice' : 'success' };
  },
});

function SessionTasks(): null {
  const session = useSession();
  useEffect(() => watchSources(session), [session]);
  return null;
}

export const sourcesFeature: Feature = {
  routes: { Sources: SourcesScreen, FreeSpace: FreeSpaceScreen },
  operations: [freeSpaceView],
  SessionTasks,
  StatusNotices: SourceNotices,
};
