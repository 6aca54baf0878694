import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionCapsule } from '../../../components/controls/ActionCapsule';
import { BottomBar } from '../../../components/layout/BottomBar';
import { playHaptic } from '../../../hooks/feedback/haptics';
import { LoadStateGate } from '../../../components/items/LoadStateGate';
import { ViewOnlyNotice } from '../../../components/items/ViewOnlyNotice';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/primitives/Text';
import { useBackButton } from '../../../hooks/navigation/use-back-button';
import { useIsWritable } from '../../../hooks/vault/use-is-writable';
import { useSession } from '../../../hooks/session/use-session';
import { useVaultIndex } from '../../../hooks/vault/use-vault-index';
import type { VaultScreenProps } from '../../../hooks/navigation/use-vault-navigation';
import { getSubtreeIds } from '../../../lib/catalog/folder-tree';
import { t } from '../../../messages/translate';
import type { FaceTag, Folder } from '../../../lib/vault';
import { FaceGrid } from './FaceGrid';
import { ScanCard } from './ScanCard';
import { useFaceActions } from './use-face-actions';
import { useUnnamedFaces } from './use-people';

const NO_IDS: ReadonlySet<string> = new Set();

function useFolderFaces(folder: Folder | null): readonly FaceTag[] {
  const { vault } = useSession();
  const faces = useUnnamedFaces();
  const folders = useVaultIndex((index) => index.folders);
  return useMemo(() => {
    if (!folder) return faces;
    const folderIds = getSubtreeIds(folders, folder.id);
    return faces.filter((face) => folderIds.has(vault.getItem(face.itemId)?.folderId ?? null));
  }, [faces, folder, folders, vault]);
}

export function FindFacesScreen({ navigation }: VaultScreenProps<'FindFaces'>): ReactElement {
  const [folder, setFolder] = useState<Folder | null>(null);
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const faces = useFolderFaces(folder);
  const { promptName, removeBoxes } = useFaceActions();
  const isDisabled = !useIsWritable();
  // A face leaves the selection by leaving the grid, and Undo brings it back selected.
  const selectedFaces = useMemo(
    () => (selectedIds.size > 0 ? faces.filter(({ id }) => selectedIds.has(id)) : []),
    [faces, selectedIds],
  );
  const clearSelection = (): void => setSelectedIds(NO_IDS);
  useBackButton(selectedFaces.length > 0 ? clearSelection : null);

  const toggleFace = useCallback(({ id }: FaceTag) => {
    playHaptic('selection');
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  const header = (
    <>
      <ScanCard folder={folder} onChangeFolder={setFolder} />
      <View className="gap-0.5 px-4 pb-3 pt-6">
        <Text role="heading" aria-level={2} variant="heading">
          {faces.length > 0
            ? t('people.find.unnamedTitle', { count: faces.length })
            : t('people.find.emptyTitle')}
        </Text>
        <Text variant="footnote" tone="secondary">
          {faces.length > 0 ? t('people.find.selectHint') : t('people.find.emptyMessage')}
        </Text>
      </View>
    </>
  );

  return (
    <Screen
      isGrouped
      title={t('people.find.title')}
      subtitle={
        selectedFaces.length > 0
          ? t('people.find.selectedCount', { count: selectedFaces.length })
          : undefined
      }
    >
      <ViewOnlyNotice className="mx-4 mb-2" />
      <LoadStateGate placeholder={<LoadingState label={t('people.find.loading')} />}>
        <FaceGrid faces={faces} selectedIds={selectedIds} header={header} onToggle={toggleFace} />
      </LoadStateGate>
      {selectedFaces.length > 0 && (
        <BottomBar>
          <ActionCapsule
            actions={[
              {
                icon: 'user-check',
                label: t('people.find.name'),
                isActive: true,
                isDisabled,
                onPress: () => promptName(selectedFaces),
              },
              {
                icon: 'image',
                label: t('people.find.showPhoto'),
                isDisabled: selectedFaces.length > 1,
                onPress: () => navigation.push('Faces', { itemId: selectedFaces[0]!.itemId }),
              },
              {
                icon: 'slash',
                label: t('people.find.notAFace'),
                isDisabled,
                onPress: () => removeBoxes(selectedFaces),
              },
              { icon: 'x', label: t('people.find.deselect'), onPress: clearSelection },
            ]}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
