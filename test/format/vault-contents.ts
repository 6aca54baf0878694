import { createHash } from 'node:crypto';
import type { Vault } from '../../src/lib/vault';
import { TABLES } from '../../src/lib/vault/model/tables';

/** Where an item is stored, which a copy or a rewritten pack changes, and what is not stored. */
const OMITTED_MEMBER_PATTERN = /(timelineMs|[bB]lobId|DirectoryIndex|Offset|Length)$/;

const computeSha256 = (bytes) => bytes && createHash('sha256').update(bytes).digest('hex');

/** Sorts each list of records by `id`, since the order of items depends on the time zone. */
export function sortRecords(contents: object) {
  const sortById = (records) => records.toSorted((left, right) => (left.id < right.id ? -1 : 1));
  return Object.fromEntries(
    Object.entries(contents).map(([name, value]) => [name, value[0]?.id ? sortById(value) : value]),
  );
}

/** What a vault and its copies have in common. */
export async function describeContents(vault: Vault) {
  await vault.waitUntilLoaded();
  const index = vault.getIndex();
  const items = [];
  for (const item of index.items) {
    const members = Object.entries(item).filter(([name]) => !OMITTED_MEMBER_PATTERN.test(name));
    items.push({
      ...Object.fromEntries(members),
      contentSha256: computeSha256(await vault.readItem(item)),
      thumbnailSha256: computeSha256((await vault.readThumbnails([item]))[0]),
      text: (await vault.readTexts([item]))[0],
    });
  }
  const lists = ['folders', 'persons', ...Object.keys(TABLES)].map((name) => [name, index[name]]);
  return sortRecords({ name: index.properties.name, items, ...Object.fromEntries(lists) });
}
