import { useEffect, useState } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { createErrorRecorder } from '../../lib/error-log';
import type { Volume } from '../../ports/volume-monitor';

/** The mounted drives. If they cannot be listed, the system's prompt still reaches them. */
export function useVolumes(): readonly Volume[] {
  const { volumeMonitor } = usePlatform();
  const [volumes, setVolumes] = useState<readonly Volume[]>([]);
  useEffect(() => {
    const loadVolumes = (): void =>
      void volumeMonitor
        .listVolumes()
        .catch(createErrorRecorder('listVolumes'))
        .then((mountedVolumes = []) => setVolumes(mountedVolumes));
    loadVolumes();
    return volumeMonitor.subscribe(loadVolumes);
  }, [volumeMonitor]);
  return volumes;
}
