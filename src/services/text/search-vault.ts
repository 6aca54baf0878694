import { Catalog } from '../../lib/catalog/catalog';
import { PaperTexts } from '../../lib/catalog/search/paper-texts';
import { listSearchWords } from '../../lib/catalog/search/search-criteria';
import { decodeStoredText } from '../../lib/documents/stored-text';
import { createFileTracker } from '../../lib/progress-tracker';
import { skipUnreadableItem, type Item, type Vault } from '../../lib/vault';
import type { OperationContext } from '../session/vault-session';
import { extractText, needsExtraction } from './extract-texts';
import { PaperTextLoader } from './paper-text-loader';

/** One query, without a session. A paper that lacks stored text is extracted in memory only. */
export async function searchVault(
  vault: Vault,
  text: string,
  context: OperationContext,
): Promise<readonly Item[]> {
  const { signal } = context;
  await vault.waitUntilLoaded();
  const catalog = new Catalog(vault, new PaperTexts(Infinity, listSearchWords(text)));
  const damagedItems = await new PaperTextLoader(vault, catalog).loadChanges(signal);
  const unreadItems = [...catalog.getPapers('date').filter(needsExtraction), ...damagedItems];
  const trackFile = createFileTracker(unreadItems, context);
  for (const item of unreadItems) {
    const extraction = trackFile(item, () => extractText(vault, item, signal));
    const storedText = decodeStoredText((await extraction.catch(skipUnreadableItem))?.text);
    if (storedText) await catalog.paperTexts.setPages(item.id, storedText.pages, signal);
  }
  return catalog.getItemSearch().findItems({ type: 'search', text, filters: [], dateRange: null });
}
