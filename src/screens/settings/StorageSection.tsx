import { useEffect, useState, type ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { createErrorRecorder } from '../../lib/error-log';
import type { Item } from '../../lib/vault';
import { formatSourceName } from '../../messages/session-messages';
import { t } from '../../messages/translate';
import { CapacityBar, type StorageUsage } from './CapacityBar';

function getUsedBytes(items: readonly Item[]): number {
  let usedBytes = 0;
  for (const item of items) usedBytes += item.sizeBytes + item.thumbLength;
  return usedBytes;
}

export function StorageSection(): ReactElement {
  const { vault, source, platform } = useSession();
  const controller = useSessionController();
  const loadState = useLoadState();
  const isScreenActive = useIsScreenActive();
  const [usage, setUsage] = useState<StorageUsage | null>(null);

  // Measured when the screen is shown, since a pass over every item is too slow for each commit.
  useEffect(() => {
    if (!isScreenActive || loadState === 'loading') return;
    let isCurrent = true;
    void vault.storage
      .getFreeSpace()
      .catch(createErrorRecorder('getFreeSpace'))
      .then((freeBytes = null) => {
        if (!isCurrent) return;
        const usedBytes = loadState === 'loaded' ? getUsedBytes(vault.getIndex().items) : null;
        // A backup file has no drive of its own to measure.
        setUsage({ usedBytes, freeBytes: source.location ? freeBytes : null });
      });
    return () => {
      isCurrent = false;
    };
  }, [isScreenActive, loadState, source, vault]);

  return (
    <Section title={t('settings.storage.title')} footer={t('settings.storage.footer')}>
      <CapacityBar usage={usage} />
      <Row
        icon="hard-drive"
        label={t('settings.storage.location')}
        value={formatSourceName(platform.volumeMonitor, source)}
      />
      <Row icon="repeat" label={t('common.switchVault')} onPress={() => controller.switchVault()} />
    </Section>
  );
}
