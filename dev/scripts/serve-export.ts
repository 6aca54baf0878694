import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { prepareAssets } from './prepare-assets';
import { REPOSITORY_ROOT, runExpo } from './run-expo';

/** Makes a temporary production export, and serves it on a free loopback port. */
async function serveExport(): Promise<void> {
  const outputDirectory = path.join(REPOSITORY_ROOT, 'dev/dist', String(process.pid));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

  await prepareAssets();
  const exitCode = await runExpo(['export', '-p', 'web', '--output-dir', outputDirectory, 'dev']);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const server = createServer(sirv(outputDirectory, { etag: true }));
  server.listen(0, '127.0.0.1', () => {
    console.log(`Serving http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  });
  process.once('SIGTERM', () => process.exit());
}

void serveExport();
