import type { IconName } from '../../components/primitives/Icon';
import type { VaultRouteParams } from '../../hooks/navigation/use-vault-navigation';
import { FREE_SPACE_TITLE } from '../../messages/source-messages';

/** The routes that need no parameter. */
type MenuRoute = {
  [Name in keyof VaultRouteParams]: undefined extends VaultRouteParams[Name] ? Name : never;
}[keyof VaultRouteParams];

export interface MenuEntry {
  readonly icon: IconName;
  readonly label: string;
  readonly route: MenuRoute;
}

/** One row of tiles. */
export const BROWSING_ENTRIES: readonly MenuEntry[] = [
  { icon: 'book-open', label: 'Albums', route: 'Albums' },
  { icon: 'folder', label: 'Folders', route: 'Folders' },
  { icon: 'users', label: 'People', route: 'People' },
  { icon: 'calendar', label: 'On this day', route: 'OnThisDay' },
];

/** Rows above Grid size and Settings. Five fit a 360×640 screen without scrolling. */
export const UPKEEP_ENTRIES: readonly MenuEntry[] = [
  { icon: 'archive', label: 'Backup', route: 'Backup' },
  { icon: 'download', label: 'Sources', route: 'Sources' },
  { icon: 'smartphone', label: FREE_SPACE_TITLE, route: 'FreeSpace' },
  { icon: 'copy', label: 'Duplicates', route: 'Duplicates' },
  { icon: 'trash', label: 'Recently deleted', route: 'RecentlyDeleted' },
];
