import type { IconName } from '../../components/primitives/Icon';
import type { VaultRouteParams } from '../../hooks/navigation/use-vault-navigation';
import type { LabelKey } from '../../messages/message-types';

/** The routes that need no parameter. */
type MenuRoute = {
  [Name in keyof VaultRouteParams]: undefined extends VaultRouteParams[Name] ? Name : never;
}[keyof VaultRouteParams];

export interface MenuEntry {
  readonly icon: IconName;
  readonly labelKey: LabelKey;
  readonly route: MenuRoute;
}

/** One row of tiles. */
export const BROWSING_ENTRIES: readonly MenuEntry[] = [
  { icon: 'book-open', labelKey: 'common.albums', route: 'Albums' },
  { icon: 'folder', labelKey: 'gallery.folders.title', route: 'Folders' },
  { icon: 'users', labelKey: 'gallery.menu.people', route: 'People' },
  { icon: 'calendar', labelKey: 'gallery.onThisDay.title', route: 'OnThisDay' },
];

/** Rows above Grid size and Settings. Five fit a 360×640 screen without scrolling. */
export const UPKEEP_ENTRIES: readonly MenuEntry[] = [
  { icon: 'archive', labelKey: 'common.backup', route: 'Backup' },
  { icon: 'download', labelKey: 'gallery.menu.sources', route: 'Sources' },
  { icon: 'smartphone', labelKey: 'gallery.menu.freeSpace', route: 'FreeSpace' },
  { icon: 'copy', labelKey: 'gallery.menu.duplicates', route: 'Duplicates' },
  { icon: 'trash', labelKey: 'gallery.recentlyDeleted.title', route: 'RecentlyDeleted' },
];
