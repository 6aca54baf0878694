import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { CardsSpacer } from '../feedback/CardsSpacer';
import { useFolderSummaries, useFolderTree } from '../../hooks/vault/use-folder-tree';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { selectVisibleNodes, type FolderNode } from '../../lib/catalog/folder-tree';
import { t } from '../../messages/translate';
import type { Folder } from '../../lib/vault';
import { Cover, ROW_COVER_SIZE } from '../items/Cover';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Row';
import { Separator } from '../layout/Section';
import { useExpandedFolders } from './use-expanded-folders';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';

const INDENT_WIDTH = 20;
const MAX_INDENT_DEPTH = 4;

interface FolderListProps {
  readonly onSelect: (folder: Folder) => void;
  readonly onOpenMenu?: (folder: Folder) => void;
  /** Hidden together with its descendants. */
  readonly excludedFolderId?: string;
  /** Draws the rows as one grouped card. */
  readonly isCard?: boolean;
  readonly header?: ReactElement;
  readonly contentStyle?: ViewStyle;
}

/** The collapsible folder tree with covers and item counts. It fills its parent. */
export function FolderList(props: FolderListProps): ReactElement {
  const { onSelect, onOpenMenu, excludedFolderId, isCard, header, contentStyle } = props;
  // A smaller cover and indent leave the width to a large name.
  const sizeFactor = useHasLargeText() ? 0.5 : 1;
  const tree = useFolderTree();
  const { totals, covers } = useFolderSummaries(tree);
  const hasCounts = useLoadState() === 'loaded';
  const [expandedIds, setExpandedIds] = useExpandedFolders();
  const nodes = useMemo(
    () => selectVisibleNodes(tree, expandedIds, excludedFolderId),
    [expandedIds, excludedFolderId, tree],
  );

  function toggleFolder(folderId: string): void {
    const folderIds = new Set(expandedIds);
    if (!folderIds.delete(folderId)) folderIds.add(folderId);
    setExpandedIds(folderIds);
  }

  function renderRow({ folder, depth, hasChildren }: FolderNode, index: number): ReactElement {
    const isCollapsed = !expandedIds.has(folder.id);
    const topClass = isCard && index === 0 ? 'rounded-t-card' : '';
    const bottomClass = isCard && index === nodes.length - 1 ? 'rounded-b-card' : '';
    const controls = (
      <View className="flex-row">
        {hasChildren && (
          <IconButton
            variant="plain"
            tone="secondary"
            icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
            label={t(isCollapsed ? 'gallery.folders.expand' : 'gallery.folders.collapse', {
              name: folder.name,
            })}
            onPress={() => toggleFolder(folder.id)}
          />
        )}
        {onOpenMenu && (
          <IconButton
            variant="plain"
            tone="secondary"
            icon="more-horizontal"
            label={t('gallery.folders.options', { name: folder.name })}
            onPress={() => onOpenMenu(folder)}
          />
        )}
      </View>
    );
    return (
      <View className={`overflow-hidden ${isCard ? 'bg-surface' : ''} ${topClass} ${bottomClass}`}>
        {(index > 0 || header) && <Separator />}
        <Row
          label={folder.name}
          description={
            hasCounts ? t('common.itemCount', { count: totals.get(folder.id) ?? 0 }) : undefined
          }
          leading={
            <View
              style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH * sizeFactor }}
            >
              <Cover
                item={covers.get(folder.id)}
                icon="folder"
                size={ROW_COVER_SIZE * sizeFactor}
              />
            </View>
          }
          hasChevron={false}
          trailing={hasChildren || onOpenMenu ? controls : null}
          onPress={() => onSelect(folder)}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={nodes}
      keyExtractor={({ folder }) => folder.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={CardsSpacer}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
