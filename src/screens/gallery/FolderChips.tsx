import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { Icon } from '../../components/primitives/Icon';
import { useFolderTree } from '../../hooks/vault/use-folder-tree';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { getFolderLevel } from '../../lib/catalog/folder-tree';
import type { Folder } from '../../lib/vault';

/** The Folders screen lists the rest. */
const MAX_CHIP_COUNT = 20;
const SELECTED_CHIP_MAX_X = 180;

interface FolderChipsProps {
  readonly folderId: string | null;
  readonly onSelect: (folderId: string | null) => void;
}

/** "All", the path to the selected folder, then its subfolders or, without any, its siblings. */
export function FolderChips({ folderId, onSelect }: FolderChipsProps): ReactElement | null {
  const navigation = useVaultNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const tree = useFolderTree();
  const { path, choices } = useMemo(() => getFolderLevel(tree, folderId), [folderId, tree]);
  if (tree.length === 0) return null;

  function renderChip({ id, name }: Folder): ReactElement {
    const isSelected = id === folderId;
    return (
      <View
        // A new key makes `onLayout` run for a folder that was chosen on another screen.
        key={`${id}:${isSelected}`}
        onLayout={({ nativeEvent }) => {
          const x = Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_MAX_X);
          if (isSelected) scrollViewRef.current?.scrollTo({ x });
        }}
      >
        <Chip label={name} isSelected={isSelected} onPress={() => onSelect(id)} />
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center gap-2 px-4 pt-1"
    >
      <Chip label="All" isSelected={folderId === null} onPress={() => onSelect(null)} />
      {path.flatMap((folder) => [
        renderChip(folder),
        <View key={folder.id} className="-mx-1">
          <Icon name="chevron-right" size={14} tone="secondary" />
        </View>,
      ])}
      {choices.filter(({ id }, index) => index < MAX_CHIP_COUNT || id === folderId).map(renderChip)}
      {choices.length > MAX_CHIP_COUNT && (
        <Chip icon="folder" label="More folders" onPress={() => navigation.navigate('Folders')} />
      )}
    </ScrollView>
  );
}
