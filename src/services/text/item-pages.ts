import { runAndClose } from '../../lib/byte-io';
import { getDocumentFormat } from '../../lib/documents/document-format';
import { readDocumentText, type DocumentText } from '../../lib/reading/document-text';
import type { PdfOptions } from '../../lib/documents/run-with-pdf';
import { decodeStoredText, hasStoredText, type StoredText } from '../../lib/documents/stored-text';
import type { Item, Vault } from '../../lib/vault';

/** Null if the item has none, or if it is damaged. */
export async function readStoredText(vault: Vault, item: Item): Promise<StoredText | null> {
  const currentItem = vault.getItem(item.id) ?? item;
  return hasStoredText(currentItem) ? decodeStoredText((await vault.readTexts([item]))[0]) : null;
}

/** Reads the item's content, without OCR. A photo has no pages. */
export async function readContentText(
  vault: Vault,
  item: Item,
  options: PdfOptions,
): Promise<DocumentText> {
  const format = getDocumentFormat(item);
  if (!format) return { pages: [], pageCount: null, isTruncated: false };
  return runAndClose(await vault.openItem(item), (reader) =>
    readDocumentText(reader, format, options),
  );
}

/** The stored text of each page, which includes OCR, or else the text of the item's content. */
export async function readItemPages(
  vault: Vault,
  item: Item,
  options: PdfOptions,
): Promise<readonly string[]> {
  return ((await readStoredText(vault, item)) ?? (await readContentText(vault, item, options)))
    .pages;
}
