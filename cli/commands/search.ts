import { Command, InvalidArgumentError } from 'commander';
import { listSearchWords } from '../../src/lib/catalog/search/search-criteria';
import { searchVault } from '../../src/services/text/search-vault';
import { runWithVault } from '../open-vault';
import type { PasswordOptions } from '../password';
import { printItems } from '../print-items';
import { runWithProgress } from '../progress';

function parseQuery(text: string): string {
  if (listSearchWords(text).length === 0) throw new InvalidArgumentError('It has no words.');
  return text;
}

async function runCommand(
  path: string,
  query: string,
  options: PasswordOptions & { json?: boolean },
): Promise<void> {
  await runWithVault(path, { ...options, access: 'read' }, async (vault) => {
    const items = await runWithProgress('Reading text', (context) =>
      searchVault(vault, query, context),
    );
    printItems(vault.getIndex(), items, options);
  });
}

export const command = new Command('search')
  .summary('list the items that match a query')
  .description(
    'List the items that have every word of the query in their name, folder, albums, caption, keywords, people, place, date or text, ignoring case and accents. The output is that of list. Scans and photos have text once the app has read them.',
  )
  .argument('<VAULT>', 'vault directory or backup file')
  .argument('<QUERY>', 'words and dates, as one argument', parseQuery)
  .option('--json', 'print a JSON array of items')
  .action(runCommand);
