import { View } from 'react-native';
import { FolderPicker, type FolderPickerOptions } from './FolderPicker';
import type { Folder } from '../../lib/vault';
import { useSheets } from '../sheets/use-sheets';

interface FolderChoice {
  /** Null for the choice that is outside every folder. */
  readonly folder: Folder | null;
}

type PickFolder = (title: string, options?: FolderPickerOptions) => Promise<FolderChoice | null>;

/** The function shows the folder picker in a sheet. It resolves to null if cancelled. */
export function useFolderPicker(): PickFolder {
  const { showSheet } = useSheets();
  return (title, options) =>
    showSheet<FolderChoice>({ title, heightFraction: 0.7 }, (closeSheet) => (
      <View className="flex-1 px-1.5">
        <FolderPicker {...options} onSelect={(folder) => closeSheet({ folder })} />
      </View>
    ));
}
