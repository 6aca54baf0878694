import { Command } from 'commander';
import { isMotionVideo } from '../../src/lib/vault';
import { runWithVault } from '../open-vault';
import type { PasswordOptions } from '../password';
import { printItems } from '../print-items';

async function runCommand(
  path: string,
  options: PasswordOptions & { json?: boolean },
): Promise<void> {
  await runWithVault(path, { ...options, access: 'read' }, async (vault) => {
    await vault.waitUntilLoaded();
    const index = vault.getIndex();
    const items = index.items.filter(
      (item) => item.deletedAt === null && !isMotionVideo(item, vault),
    );
    printItems(index, items, options);
  });
}

export const command = new Command('list')
  .summary('list the items')
  .description(
    'List the date, kind, size in bytes and path of each item, newest first. Recently deleted and the videos of live photos are omitted.',
  )
  .argument('<VAULT>', 'vault directory or backup file')
  .option('--json', 'print a JSON array of items')
  .action(runCommand);
