import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ItemQuery, SearchFilter } from '../../lib/catalog/item-query';
import type { StorageLocation } from '../../ports/volume-monitor';

/** The Gallery's selected chip. */
export type GalleryView =
  | { readonly type: 'all' }
  | { readonly type: 'favorites' }
  | { readonly type: 'papers' }
  | { readonly type: 'folder'; readonly folderId: string };

/** Routes of an unlocked vault. */
export type VaultRouteParams = {
  Gallery: { view: GalleryView } | undefined;
  Albums: undefined;
  Album: { albumId: string };
  AddToAlbum: { albumId: string };
  Folders: undefined;
  Search: { filter: SearchFilter } | undefined;
  OnThisDay: undefined;
  RecentlyDeleted: undefined;
  Import: { operationId: string };
  ShareReceiver: undefined;
  Sources: undefined;
  FreeSpace: undefined;
  Viewer: {
    query: ItemQuery;
    itemId: string;
    /** Opens the PDF `itemId` at this page, instead of the one that was last shown. */
    pageIndex?: number;
    /** Opens the text document `itemId` at the first of these words. */
    findText?: string;
    /** Starts a slideshow at `itemId`. */
    isSlideshow?: boolean;
    /** Keeps a video or a recording from starting by itself. */
    isPaused?: boolean;
  };
  /** `isDocument` adds the photos to Papers. */
  Camera: { folderId: string | null; isDocument?: boolean };
  Scan: { draftId: string };
  Trace: { itemId: string };
  Recorder: { folderId: string | null };
  Faces: { itemId: string };
  People: undefined;
  PersonPhotos: { personId: string };
  FindFaces: undefined;
  Enhance: { itemId: string };
  Compare: { leftItemId: string; rightItemId: string };
  Duplicates: undefined;
  Backup: undefined;
  Swap: undefined;
  CheckVault: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  DeleteVault: { nextLocation: StorageLocation } | undefined;
  About: undefined;
  ReportProblem: undefined;
};

export type VaultScreenProps<Name extends keyof VaultRouteParams> = NativeStackScreenProps<
  VaultRouteParams,
  Name
>;

export function useVaultNavigation(): NativeStackNavigationProp<VaultRouteParams> {
  return useNavigation<NativeStackNavigationProp<VaultRouteParams>>();
}
