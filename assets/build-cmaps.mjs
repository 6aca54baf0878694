// Writes cmaps.json, which src/lib/documents reads, from Adobe's CMaps (BSD) in pdfjs-dist. Runs on install.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

// Japanese PDFs name these instead of embedding a map from their codes to Unicode.
const NAME_PATTERN =
  /^(Adobe-Japan1-UCS2|(.+-RKSJ-|EUC-|UniJIS(2004)?-(UCS2|UCS2-HW|UTF16)-)?[HV])\.bcmap$/;

const inputDirectory = path.join(import.meta.dirname, '../node_modules/pdfjs-dist/cmaps');
const entries = readdirSync(inputDirectory)
  .filter((name) => NAME_PATTERN.test(name))
  .map((name) => [name, readFileSync(path.join(inputDirectory, name), 'base64')]);
writeFileSync(
  path.join(import.meta.dirname, 'cmaps.json'),
  JSON.stringify(Object.fromEntries(entries)),
);
