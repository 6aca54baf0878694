import type { VaultRouteParams } from '../../hooks/navigation/use-vault-navigation';
import type { ItemQuery } from '../../lib/catalog/item-query';
import type { SavedRoute } from '../../services/session/return-point';

/** The screens that only browse, and whose parameters are ids. The others hold unsaved input. */
const BROWSING_ROUTES: ReadonlySet<string> = new Set<keyof VaultRouteParams>([
  'Gallery',
  'Albums',
  'Album',
  'Folders',
  'OnThisDay',
  'People',
  'PersonPhotos',
  'FindFaces',
  'Duplicates',
  'RecentlyDeleted',
]);

/** The routes that an unlock may show again, without any typed text. */
export function selectReturnRoutes(
  routes: readonly SavedRoute[],
  opensOnPapers: boolean,
): SavedRoute[] {
  return routes.flatMap(({ name, params }): SavedRoute | [] => {
    if (name === 'Viewer') {
      const { query, itemId } = params as VaultRouteParams['Viewer'];
      if (opensOnPapers && query.type !== 'papers') return [];
      const savedQuery: ItemQuery =
        query.type === 'search' ? { type: 'ids', ids: [itemId] } : query;
      return { name, params: { query: savedQuery, itemId, isPaused: true } };
    }
    // That setting promises that an unlock shows no photo.
    if (opensOnPapers) return name === 'Gallery' ? { name } : [];
    return BROWSING_ROUTES.has(name) ? { name, params } : [];
  });
}
