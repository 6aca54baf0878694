/** Control characters, line separators and bidirectional overrides. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/gu;

/** Keeps a name from moving the cursor or forging a line. The escapes are also valid in JSON. */
function escapeControlCharacters(text: string): string {
  return text.replace(
    UNPRINTABLE_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function printLines(lines: readonly string[]): void {
  if (lines.length > 0) process.stdout.write(`${lines.map(escapeControlCharacters).join('\n')}\n`);
}

export function printJson(value: unknown): void {
  const json = JSON.stringify(value);
  // JSON already escapes the characters that matter to a program.
  process.stdout.write(`${process.stdout.isTTY ? escapeControlCharacters(json) : json}\n`);
}

export function printError(message: string): void {
  process.stderr.write(`keepstick: ${escapeControlCharacters(message)}\n`);
}
