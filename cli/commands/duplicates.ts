import { Command } from 'commander';
import type { DuplicateGroup } from '../../src/lib/catalog/duplicates/duplicate-groups';
import { getFolderPath, type Folder } from '../../src/lib/vault';
import { findDuplicates } from '../../src/services/duplicates/find-duplicates';
import { runWithVault } from '../open-vault';
import type { PasswordOptions } from '../password';
import { runWithProgress } from '../progress';
import { printJson, printLines } from '../terminal';

/** A similar group includes the exact copies of its photos, so their own group is left out. */
function selectDisjointGroups(groups: readonly DuplicateGroup[]): DuplicateGroup[] {
  const similarItems = new Set(
    groups.flatMap(({ type, items }) => (type === 'similar' ? items : [])),
  );
  return groups.filter(({ type, items }) => type === 'similar' || !similarItems.has(items[0]!));
}

function formatGroup({ type, items }: DuplicateGroup, folders: readonly Folder[]): string[] {
  const rows = items.map(({ width, height, sizeBytes, folderId, name, derivation }) => {
    const resolution = width && height ? `${width}x${height}` : '';
    const path = [...getFolderPath(folders, folderId), name].join('/');
    return `${resolution.padStart(13)} ${String(sizeBytes).padStart(12)}  ${path}${derivation ? `  [${derivation}]` : ''}`;
  });
  return [`${items.length} ${type === 'exact' ? 'identical items' : 'similar photos'}`, ...rows];
}

async function runCommand(
  path: string,
  options: PasswordOptions & { json?: boolean },
): Promise<void> {
  await runWithVault(path, { ...options, access: 'read' }, async (vault) => {
    const groups = selectDisjointGroups(
      await runWithProgress('Comparing photos', (context) => findDuplicates(vault, context)),
    );
    if (options.json) printJson(groups.map(({ items }) => items.map(({ id }) => id)));
    else if (groups.length === 0) printLines(['No duplicates.']);
    else printLines(groups.flatMap((group) => formatGroup(group, vault.getIndex().folders)));
  });
}

export const command = new Command('duplicates')
  .summary('list identical items and similar photos')
  .description(
    'List groups of identical items and of similar photos, the best copy first. Nothing is deleted.',
  )
  .argument('<VAULT>', 'vault directory or backup file')
  .option('--json', 'print a JSON array of arrays of item ids')
  .action(runCommand);
