import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { FolderList } from '../../../components/folders/FolderList';
import { Row } from '../../../components/layout/Row';
import { Section } from '../../../components/layout/Section';
import { useIsWritable } from '../../../hooks/vault/use-is-writable';
import { useItems } from '../../../hooks/vault/use-items';
import { useOperations } from '../../../hooks/session/use-operations';
import { useSession } from '../../../hooks/session/use-session';
import { useSheets } from '../../../components/sheets/use-sheets';
import { t } from '../../../messages/translate';
import type { Folder } from '../../../lib/vault';
import { isFaceScanPending } from '../../../services/faces/detect-faces';
import { faceScanOperation } from '../../../services/faces/face-scan-operation';
import { runExclusiveOperation } from '../../../services/operations/exclusive-operation';

interface ScanCardProps {
  /** Null for the whole vault. */
  readonly folder: Folder | null;
  readonly onChangeFolder: (folder: Folder | null) => void;
}

export function ScanCard({ folder, onChangeFolder }: ScanCardProps): ReactElement {
  const session = useSession();
  const { showSheet } = useSheets();
  const isWritable = useIsWritable();
  const isScanning = useOperations(faceScanOperation).some(({ status }) => status === 'running');
  const folderId = folder?.id ?? null;
  const items = useItems({ type: 'timeline', folderId });
  const photos = useMemo(() => items.filter(isFaceScanPending), [items]);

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
          onPress={() => void runExclusiveOperation(session, faceScanOperation, { folderId })}
        />
      )}
    </View>
  );
}
