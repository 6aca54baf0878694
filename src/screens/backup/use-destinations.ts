import { useEffect, useState } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { listDestinations } from '../../lib/vault';
import {
  getDestinationAccess,
  type DestinationAccess,
} from '../../services/backup/destination-access';
import { useVolumes } from './use-volumes';

/** The vault's destinations, most recently written first. */
export function useDestinations(): readonly DestinationAccess[] {
  const { volumeMonitor } = usePlatform();
  const records = useVaultIndex(listDestinations);
  const volumes = useVolumes();
  const [destinations, setDestinations] = useState<readonly DestinationAccess[]>([]);
  useEffect(() => {
    let isCurrent = true;
    void Promise.all(records.map((record) => getDestinationAccess(volumeMonitor, record))).then(
      (results) => isCurrent && setDestinations(results.reverse()),
    );
    return () => void (isCurrent = false);
  }, [records, volumeMonitor, volumes]);
  return destinations;
}
