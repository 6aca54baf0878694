import { createCachedPlaceFinder } from '../../lib/places/find-place';
import type { Item } from '../../lib/vault';
import { describeItem } from '../../messages/item-messages';
import { defineSessionState } from '../../services/session/session-state';
import { useLocalizedMemo } from '../app/use-locale';
import { useSession } from '../session/use-session';

// A fling labels hundreds of tiles a second, most of them from the same few positions.
const getPlaceFinder = defineSessionState(createCachedPlaceFinder);

/** What a screen reader says for `item`. */
export function useItemLabel(item: Item): string {
  const findPlace = getPlaceFinder(useSession());
  return useLocalizedMemo(() => describeItem(item, findPlace(item)), [findPlace, item]);
}
