import { ActionList, type SheetAction } from '../../components/sheets/ActionList';
import { ActionTiles, type TileAction } from '../../components/sheets/ActionTiles';
import { useSheets } from '../../components/sheets/use-sheets';
import { useGridColumns } from '../../hooks/layout/use-grid-columns';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { t } from '../../messages/translate';

/** The function shows the Gallery's menu. One more row would not fit a 360×640 screen. */
export function useMainMenu(): () => void {
  const navigation = useVaultNavigation();
  const { showActions, showSheet } = useSheets();
  const { columnCount, columnSteps, setColumnCount } = useGridColumns();

  function showGridSizes(): void {
    showActions({
      title: t('gallery.menu.gridSize'),
      actions: columnSteps.map((stepCount) => ({
        label: t('gallery.menu.columnCount', { count: stepCount }),
        isSelected: stepCount === columnCount,
        onPress: () => setColumnCount(stepCount),
      })),
    });
  }

  return () => {
    const browsingActions: TileAction[] = [
      {
        icon: 'book-open',
        label: t('common.albums'),
        onPress: () => navigation.navigate('Albums'),
      },
      {
        icon: 'folder',
        label: t('gallery.folders.title'),
        onPress: () => navigation.navigate('Folders'),
      },
      {
        icon: 'users',
        label: t('gallery.menu.people'),
        onPress: () => navigation.navigate('People'),
      },
      {
        icon: 'calendar',
        label: t('gallery.onThisDay.title'),
        onPress: () => navigation.navigate('OnThisDay'),
      },
    ];
    const upkeepActions: SheetAction[] = [
      { icon: 'archive', label: t('common.backup'), onPress: () => navigation.navigate('Backup') },
      {
        icon: 'download',
        label: t('gallery.menu.sources'),
        description: t('gallery.menu.sourcesHint'),
        onPress: () => navigation.navigate('Sources'),
      },
      {
        icon: 'smartphone',
        label: t('gallery.menu.freeSpace'),
        onPress: () => navigation.navigate('FreeSpace'),
      },
      {
        icon: 'copy',
        label: t('gallery.menu.duplicates'),
        onPress: () => navigation.navigate('Duplicates'),
      },
      {
        icon: 'trash',
        label: t('gallery.recentlyDeleted.title'),
        onPress: () => navigation.navigate('RecentlyDeleted'),
      },
      { icon: 'grid', label: t('gallery.menu.gridSize'), onPress: showGridSizes },
      {
        icon: 'settings',
        label: t('gallery.menu.settings'),
        onPress: () => navigation.navigate('Settings'),
      },
    ];
    void showSheet({ title: t('gallery.menu.title') }, (closeSheet) => (
      <>
        <ActionTiles actions={browsingActions} onClose={() => closeSheet(null)} />
        <ActionList actions={upkeepActions} onClose={() => closeSheet(null)} />
      </>
    ));
  };
}
