import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/primitives/Text';
import { ActionList, type SheetAction } from '../../components/sheets/ActionList';
import { ActionTiles, type TileAction } from '../../components/sheets/ActionTiles';

interface ViewerMenuProps {
  readonly message: string | null;
  readonly tileRows: readonly (readonly TileAction[])[];
  readonly menuGroups: readonly (readonly SheetAction[])[];
  readonly onClose: () => void;
}

/** Tiles above grouped rows, so that a photo's menu fits a small phone. */
export function ViewerMenu(props: ViewerMenuProps): ReactElement {
  const { message, tileRows, menuGroups, onClose } = props;
  return (
    <View className="pt-1">
      {message !== null && (
        <Text variant="secondary" tone="secondary" className="px-6 pb-3">
          {message}
        </Text>
      )}
      {tileRows.map((actions, rowIndex) => (
        <ActionTiles key={rowIndex} actions={actions} onClose={onClose} />
      ))}
      {menuGroups
        .filter((actions) => actions.length > 0)
        .map((actions, groupIndex) => (
          <View
            key={groupIndex}
            className="border-border"
            style={{ borderTopWidth: groupIndex > 0 ? StyleSheet.hairlineWidth : 0 }}
          >
            <ActionList actions={actions} onClose={onClose} />
          </View>
        ))}
    </View>
  );
}
