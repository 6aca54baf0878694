import { readFileSync } from 'node:fs';
import path from 'node:path';

export const FORMAT_PAGE = readFileSync(path.join(__dirname, '../../docs/format.md'), 'utf8');

const splitCells = (line: string) =>
  line
    .split('|')
    .slice(1, -1)
    .map((cell) => cell.trim());

/** The body rows of the Markdown table whose first heading is `heading`. */
function readTable(heading: string) {
  const tables = FORMAT_PAGE.split('\n\n').map((block) => block.split('\n').map(splitCells));
  return tables.find(([[firstCell]]) => firstCell === heading)!.slice(2);
}

/** The code spans outside parentheses. */
const listNames = (cell: string) =>
  Array.from(cell.replace(/\(.*?\)/g, '').matchAll(/`(.+?)`/g), ([, name]) => name);

function parseDefault(cell: string) {
  if (cell === 'Required') return undefined;
  return cell === 'Zeros' ? '00'.repeat(32) : JSON.parse(cell.replaceAll('`', ''));
}

function readColumns() {
  const tables: Record<string, Record<string, { encoding: string; defaultValue: unknown }>> = {};
  let table = '';
  for (const [tableCell, encodingCell, defaultCell, columnsCell] of readTable('Table')) {
    [table = table] = listNames(tableCell);
    const [encoding] = listNames(encodingCell);
    for (const name of listNames(columnsCell))
      (tables[table] ??= {})[name] = { encoding, defaultValue: parseDefault(defaultCell) };
  }
  return tables;
}

/** By table and column name. */
export const DOCUMENTED_COLUMNS = readColumns();

/** The member names of each change type. */
export const DOCUMENTED_CHANGES = Object.fromEntries(
  readTable('`type`').map(([type, members]) => [listNames(type)[0], listNames(members)]),
);
