import type { Box } from '../../media/box-geometry';
import type { Item } from '../../vault';
import type { ItemLookup } from './item-relations';

export interface KeepChoice {
  readonly keptItem: Item;
  readonly removedItems: readonly Item[];
}

/** How an item differs from its state at import. */
export interface EditFlags {
  readonly isRenamed: boolean;
  readonly isRedated: boolean;
  readonly isMoved: boolean;
}

/** From fractions of a removed photo to fractions of the kept one; null outside it. */
export type BoxTransform = (box: Box) => Box | null;

/** What a merge needs besides the index. */
export interface MergeContext extends ItemLookup {
  createId(): string;
  /** By item id. Null if the blob is unreadable, and absent where the flags do not matter. */
  readonly editFlags: ReadonlyMap<string, EditFlags | null>;
  /** By the id of a removed item that is an original or an enhanced copy of the kept one. */
  readonly boxTransforms: ReadonlyMap<string, BoxTransform>;
}

/** A field of `item` whose value is not merged into the kept item. */
export interface UnmergedField {
  readonly type:
    | 'name'
    | 'date'
    | 'person'
    | 'link'
    | 'favorite'
    | 'document'
    | 'folder'
    | 'album'
    | 'caption'
    | 'expiry'
    | 'motion'
    | 'raw'
    | 'pin';
  readonly item: Item;
  readonly personId?: string | null;
  readonly albumId?: string;
}
