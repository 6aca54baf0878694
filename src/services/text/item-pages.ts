import { runAndClose } from '../../lib/byte-io';
import { getDocumentFormat } from '../../lib/documents/document-format';
import { readDocumentText } from '../../lib/documents/read-document';
import type { PdfOptions } from '../../lib/documents/run-with-pdf';
import type { Item, Vault } from '../../lib/vault';

/** The text of each page of an item. */
export async function readItemPages(
  vault: Vault,
  item: Item,
  options: PdfOptions,
): Promise<readonly string[]> {
  const format = getDocumentFormat(item);
  if (!format) return [];
  const { pages } = await runAndClose(await vault.openItem(item), (reader) =>
    readDocumentText(reader, format, options),
  );
  return pages;
}
