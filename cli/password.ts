import { readFile } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { UsageError } from './failure';

/** `main.ts` adds this option to every command. */
export interface PasswordOptions {
  readonly passwordFile?: string;
}

async function readPasswordFile(path: string): Promise<string> {
  const bytes = await readFile(path).catch((error: Error) => {
    throw new UsageError(`Cannot read --password-file: ${error.message}`);
  });
  // The WHATWG "decode" algorithm: UTF-8, or the encoding that a byte order mark names.
  const password = legacyHookDecode(bytes).replace(/[\r\n]\s*$/, '');
  // A vault created with such a password could not be opened on the phone.
  if (!password || /[\0\r\n\ufffd]/.test(password)) {
    throw new UsageError(`--password-file ${path} must hold one line of UTF-8 text.`);
  }
  return password;
}

export async function readPassword(
  { passwordFile }: PasswordOptions,
  message = 'Password:',
): Promise<string> {
  if (passwordFile !== undefined) return readPasswordFile(passwordFile);
  if (!process.stdin.isTTY) {
    throw new UsageError('Standard input is not a terminal. Pass --password-file.');
  }
  const { default: promptPassword } = await import('@inquirer/password');
  return promptPassword({ message }, { output: process.stderr });
}
