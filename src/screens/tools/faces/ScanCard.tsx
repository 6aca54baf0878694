import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { FolderList } from '../../../components/folders/FolderList';
import { Row } from '../../../components/layout/Row';
import { Section } from '../../../components/layout/Section';
import { useIsWritable } from '../../../hooks/vault/use-is-writable';
import { useItems } from '../../../hooks/vault/use-items';
import { usePlatform } from '../../../hooks/app/use-platform';
import { useSession } from '../../../hooks/session/use-session';
import { useSheets } from '../../../components/sheets/use-sheets';
import { useStore } from '../../../hooks/app/use-store';
import { useToast } from '../../../hooks/feedback/use-toast';
import { t } from '../../../messages/translate';
import type { Folder } from '../../../lib/vault';
import {
  isFaceScanPending,
  scanFaces,
  type FaceScanResult,
} from '../../../services/faces/detect-faces';
import { defineSessionState } from '../../../services/session/session-state';
import { createStore } from '../../../services/store';

/** A scan continues when the user leaves the screen. */
const getIsScanningStore = defineSessionState(() => createStore(false));

function describeResult({ faceCount, unreadableCount }: FaceScanResult): string {
  const parts = [
    faceCount > 0 && t('people.scan.found', { count: faceCount }),
    unreadableCount > 0 && t('people.scan.unreadable', { count: unreadableCount }),
  ];
  return parts.filter(Boolean).join(' · ') || t('people.scan.noneFound');
}

interface ScanCardProps {
  /** Null for the whole vault. */
  readonly folder: Folder | null;
  readonly onChangeFolder: (folder: Folder | null) => void;
}

export function ScanCard({ folder, onChangeFolder }: ScanCardProps): ReactElement {
  const session = useSession();
  const platform = usePlatform();
  const { showSheet } = useSheets();
  const { showToast, showError } = useToast();
  const isWritable = useIsWritable();
  const isScanningStore = getIsScanningStore(session);
  const isScanning = useStore(isScanningStore);
  const items = useItems({ type: 'timeline', folderId: folder?.id ?? null });
  const photos = useMemo(() => items.filter(isFaceScanPending), [items]);

  function startScan(): void {
    if (isScanningStore.getState()) return;
    isScanningStore.setState(true);
    void session
      .runOperation({ title: 'findingFaces' }, (context) =>
        scanFaces(platform, session.vault, photos, context),
      )
      .then((result) => showToast(describeResult(result)), showError)
      .finally(() => isScanningStore.setState(false));
  }

  async function chooseFolder(): Promise<void> {
    const choice = await showSheet<{ folder: Folder | null }>(
      { title: t('people.scan.lookIn'), heightFraction: 0.6 },
      (closeSheet) => (
        <FolderList
          contentStyle={{ paddingHorizontal: 6 }}
          header={
            <Row
              icon="home"
              label={t('people.scan.wholeVault')}
              hasChevron={false}
              onPress={() => closeSheet({ folder: null })}
            />
          }
          onSelect={(selectedFolder) => closeSheet({ folder: selectedFolder })}
        />
      ),
    );
    if (choice) onChangeFolder(choice.folder);
  }

  return (
    <View className="gap-3 px-4 pt-2">
      <Section>
        <Row
          icon="folder"
          label={t('people.scan.lookIn')}
          value={folder?.name ?? t('people.scan.wholeVault')}
          onPress={() => void chooseFolder()}
        />
        <Row
          icon="image"
          label={t('people.scan.notScanned')}
          value={
            photos.length > 0
              ? t('common.photoCount', { count: photos.length })
              : t('people.scan.nonePending')
          }
        />
      </Section>
      {photos.length > 0 && (
        <Button
          label={
            isScanning ? t('people.scan.running') : t('people.scan.start', { count: photos.length })
          }
          isBusy={isScanning}
          isDisabled={!isWritable}
          onPress={startScan}
        />
      )}
    </View>
  );
}
