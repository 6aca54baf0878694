import { prepareAssets } from './prepare-assets';
import { runExpo } from './run-expo';

async function startServer(): Promise<void> {
  await prepareAssets();
  process.exitCode = await runExpo([
    'start',
    'dev',
    '--web',
    '--localhost',
    ...process.argv.slice(2),
  ]);
}

void startServer();
