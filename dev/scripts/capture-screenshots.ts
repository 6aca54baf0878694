import { spawnSync } from 'node:child_process';

// A script, because npm has no portable syntax for an environment variable.
const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', ...process.argv.slice(2)],
  { env: { SCREENSHOT_DIR: 'screenshots', ...process.env }, stdio: 'inherit' },
);
process.exitCode = status ?? 1;
