import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { Icon } from '../../components/primitives/Icon';
import { useFolderTree } from '../../hooks/vault/use-folder-tree';
import { useVaultNavigation, type GalleryView } from '../../hooks/navigation/use-vault-navigation';
import { getFolderLevel } from '../../lib/catalog/folder-tree';
import type { Folder } from '../../lib/vault';
import { t } from '../../messages/translate';

/** The Folders screen lists the rest. */
const MAX_CHIP_COUNT = 20;
const SELECTED_CHIP_MAX_X = 180;

const FIXED_VIEW_TYPES = ['all', 'favorites', 'papers'] as const;

interface ViewChipsProps {
  readonly view: GalleryView;
  readonly hasItems: boolean;
  readonly onSelect: (view: GalleryView) => void;
}

/** The fixed views, the path to the selected folder, then its subfolders or else its siblings. */
export function ViewChips({ view, hasItems, onSelect }: ViewChipsProps): ReactElement | null {
  const folderId = view.type === 'folder' ? view.folderId : null;
  const navigation = useVaultNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const tree = useFolderTree();
  const { path, choices } = useMemo(() => getFolderLevel(tree, folderId), [folderId, tree]);
  if (tree.length === 0 && !hasItems && view.type === 'all') return null;

  function renderChip(chipView: GalleryView, label: string): ReactElement {
    const id = chipView.type === 'folder' ? chipView.folderId : chipView.type;
    const isSelected = id === (folderId ?? view.type);
    return (
      <View
        // A new key makes `onLayout` run for a folder that was chosen on another screen.
        key={`${id}:${isSelected}`}
        onLayout={({ nativeEvent }) => {
          const x = Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_MAX_X);
          if (isSelected) scrollViewRef.current?.scrollTo({ x });
        }}
      >
        <Chip
          icon={chipView.type === 'folder' ? 'folder' : undefined}
          label={label}
          isSelected={isSelected}
          onPress={() => onSelect(chipView)}
        />
      </View>
    );
  }

  const renderFolderChip = ({ id, name }: Folder): ReactElement =>
    renderChip({ type: 'folder', folderId: id }, name);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center gap-2 px-4"
    >
      {FIXED_VIEW_TYPES.map((type) => renderChip({ type }, t(`gallery.views.${type}`)))}
      {path.flatMap((folder) => [
        renderFolderChip(folder),
        <View key={folder.id} className="-mx-1">
          <Icon name="chevron-right" size={14} tone="secondary" />
        </View>,
      ])}
      {choices
        .filter(({ id }, index) => index < MAX_CHIP_COUNT || id === folderId)
        .map(renderFolderChip)}
      {choices.length > MAX_CHIP_COUNT && (
        <Chip
          label={t('gallery.header.moreFolders')}
          onPress={() => navigation.navigate('Folders')}
        />
      )}
    </ScrollView>
  );
}
