import {
  getMissingExtension,
  hasExtensionOfType,
  splitFileName,
  type FileName,
} from '../../lib/media/file-extension';
import { skipUnreadableItem, type Item, type Vault } from '../../lib/vault';

/**
 * The function gives an item's name with the extension that other apps need. A stored name can
 * lack it, so an unusual ending is checked against the name at import, in the blob's descriptor.
 */
export function createFileNameReader(vault: Vault): (item: Item) => Promise<FileName> {
  /** Types with an extension that a file was imported with. Further such files need no read. */
  const importedFormats = new Set<string>();
  const getFormat = ({ mime, name }: Pick<Item, 'mime' | 'name'>): string =>
    mime + splitFileName(name).extension;

  return async (item) => {
    const { name, mime } = item;
    if (hasExtensionOfType(name, mime) || importedFormats.has(getFormat(item)))
      return splitFileName(name);
    const descriptor = await vault.readDescriptor(item).catch(skipUnreadableItem);
    if (!descriptor) return splitFileName(name);
    importedFormats.add(getFormat(descriptor));
    const { extension } = splitFileName(descriptor.name);
    return extension === ''
      ? { name, stem: name, extension }
      : splitFileName(name + getMissingExtension(name, extension, mime));
  };
}
