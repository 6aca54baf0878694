import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

/** One for all scripts, because forking an emulated Node costs more than mounting a drive. */
const shell = spawn('sh', { stdio: ['pipe', 'pipe', 'inherit'] });
const results = createInterface(shell.stdout)[Symbol.asyncIterator]();

export async function runScript(script: string) {
  shell.stdin.write(`output=$({ ${script}; } 2>&1); echo $? $output\n`);
  const { value } = await results.next();
  assert.equal(parseInt(value), 0, `"${script}" exited with ${value}`);
}
