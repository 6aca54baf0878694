import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/session/use-session';
import { getAncestorsOfChanges } from '../../lib/catalog/folder-tree';

type FolderIds = ReadonlySet<string>;

/** Starts with none. A folder that is created or moved is revealed, so that it does not vanish. */
export function useExpandedFolders(): [FolderIds, (folderIds: FolderIds) => void] {
  const { vault } = useSession();
  const [expandedIds, setExpandedIds] = useState<FolderIds>(new Set());
  useEffect(() => {
    let previousFolders = vault.getIndex().folders;
    return vault.subscribe((itemChanges) => {
      const { folders } = vault.getIndex();
      // Without `itemChanges`, the index was loaded and not edited.
      const isEdited = itemChanges && folders !== previousFolders;
      const ancestorIds = isEdited ? getAncestorsOfChanges(previousFolders, folders) : [];
      previousFolders = folders;
      if (ancestorIds.length > 0) setExpandedIds((ids) => new Set([...ids, ...ancestorIds]));
    });
  }, [vault]);
  return [expandedIds, setExpandedIds];
}
