import { useEffect, useState } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import type { Volume } from '../../ports/volume-monitor';

/** The mounted drives. If they cannot be listed, the system's prompt still reaches them. */
export function useVolumes(): readonly Volume[] {
  const { volumeMonitor } = usePlatform();
  const [volumes, setVolumes] = useState<readonly Volume[]>([]);
  useEffect(() => {
    const loadVolumes = (): void =>
      void volumeMonitor.listVolumes().then(setVolumes, () => setVolumes([]));
    loadVolumes();
    return volumeMonitor.subscribe(loadVolumes);
  }, [volumeMonitor]);
  return volumes;
}
