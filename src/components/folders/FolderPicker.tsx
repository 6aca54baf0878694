import type { ReactElement } from 'react';
import { useFolderPrompt } from './use-folder-prompt';
import type { Folder } from '../../lib/vault';
import { Row } from '../layout/Row';
import { Separator } from '../layout/Section';
import { FolderList } from './FolderList';
import { t } from '../../messages/translate';

export interface FolderPickerOptions {
  /** The label of the choice that is outside every folder. */
  readonly rootLabel?: string;
  /** A folder that is being moved, and so cannot be its own destination. */
  readonly excludedFolderId?: string;
}

interface FolderPickerProps extends FolderPickerOptions {
  readonly onSelect: (folder: Folder | null) => void;
}

/** Chooses a destination, which may be a new folder. It fills its parent. */
export function FolderPicker({
  rootLabel = t('gallery.folders.noFolder'),
  excludedFolderId,
  onSelect,
}: FolderPickerProps): ReactElement {
  const promptNewFolder = useFolderPrompt();
  const selectNewFolder = (): void =>
    void promptNewFolder(null).then((folder) => folder && onSelect(folder));
  return (
    <FolderList
      excludedFolderId={excludedFolderId}
      onSelect={onSelect}
      header={
        <>
          <Row
            icon="folder-plus"
            label={t('gallery.folders.newFolder')}
            hasChevron={false}
            onPress={selectNewFolder}
          />
          <Separator />
          <Row icon="home" label={rootLabel} hasChevron={false} onPress={() => onSelect(null)} />
        </>
      }
    />
  );
}
