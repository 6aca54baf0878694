import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { ActionList, type SheetAction } from '../../components/sheets/ActionList';
import { useSheets } from '../../components/sheets/use-sheets';
import { useGridColumns } from '../../hooks/layout/use-grid-columns';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { BROWSING_ENTRIES, UPKEEP_ENTRIES, type MenuEntry } from './menu-entries';
import { t } from '../../messages/translate';

interface MenuTileProps {
  readonly entry: MenuEntry;
  readonly onPress: () => void;
}

function MenuTile({ entry, onPress }: MenuTileProps): ReactElement {
  return (
    <Touchable
      aria-label={t(entry.labelKey)}
      onPress={onPress}
      className="min-h-[72px] flex-1 items-center justify-center gap-1.5 rounded-tile bg-fill py-2"
    >
      <Icon name={entry.icon} size={22} />
      <Text variant="caption" maxFontSizeMultiplier={1.6} className="text-center font-medium">
        {t(entry.labelKey)}
      </Text>
    </Touchable>
  );
}

/** The function shows the Gallery's menu: tiles for browsing, then rows for upkeep. */
export function useMainMenu(): () => void {
  const navigation = useVaultNavigation();
  const { showActions, showSheet } = useSheets();
  const { columnCount, columnSteps, setColumnCount } = useGridColumns();
  const openEntry = ({ route }: MenuEntry): void =>
    navigation.dispatch(CommonActions.navigate(route));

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

  const actions: SheetAction[] = [
    ...UPKEEP_ENTRIES.map((entry) => ({
      icon: entry.icon,
      label: t(entry.labelKey),
      onPress: () => openEntry(entry),
    })),
    { icon: 'grid', label: t('gallery.menu.gridSize'), onPress: showGridSizes },
    {
      icon: 'settings',
      label: t('gallery.menu.settings'),
      onPress: () => navigation.navigate('Settings'),
    },
  ];

  return () =>
    void showSheet({ title: t('gallery.menu.title') }, (closeSheet) => (
      <>
        <View className="flex-row gap-2 px-4 pb-2 pt-1">
          {BROWSING_ENTRIES.map((entry) => (
            <MenuTile
              key={entry.route}
              entry={entry}
              onPress={() => {
                closeSheet(null);
                openEntry(entry);
              }}
            />
          ))}
        </View>
        <ActionList actions={actions} onClose={() => closeSheet(null)} />
      </>
    ));
}
