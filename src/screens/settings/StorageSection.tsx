import { useEffect, useState, type ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { createErrorRecorder } from '../../lib/error-log';
import { formatBytes } from '../../lib/text/format';
import type { Item } from '../../lib/vault';

function getUsedBytes(items: readonly Item[]): number {
  let usedBytes = 0;
  for (const item of items) usedBytes += item.sizeBytes + item.thumbLength;
  return usedBytes;
}

export function StorageSection(): ReactElement {
  const { vault, source } = useSession();
  const controller = useSessionController();
  const loadState = useLoadState();
  const isScreenActive = useIsScreenActive();
  const [usage, setUsage] = useState({ usedText: '…', freeText: '…' });

  // Measured when the screen is shown, since a pass over every item is too slow for each commit.
  useEffect(() => {
    if (!isScreenActive || loadState === 'loading') return;
    let isCurrent = true;
    void vault.storage
      .getFreeSpace()
      .catch(createErrorRecorder('getFreeSpace'))
      .then((freeBytes = null) => {
        if (!isCurrent) return;
        setUsage({
          usedText:
            loadState === 'loaded' ? formatBytes(getUsedBytes(vault.getIndex().items)) : 'Unknown',
          freeText: freeBytes === null ? 'Unknown' : formatBytes(freeBytes),
        });
      });
    return () => {
      isCurrent = false;
    };
  }, [isScreenActive, loadState, vault]);

  return (
    <Section title="Storage" footer="Used space includes items in Recently deleted.">
      <Row icon="hard-drive" label="Location" value={source.label} />
      <Row icon="pie-chart" label="Used" value={usage.usedText} isValueMono />
      <Row icon="circle" label="Free" value={usage.freeText} isValueMono />
      <Row icon="repeat" label="Switch vault" onPress={() => controller.showLocationPicker()} />
    </Section>
  );
}
