import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const environment: Partial<Record<string, string>> = process.env;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const DISABLED_FEATURES = [
  // Chromium would render its address bar's popups for every test, which takes a second of CPU.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The flag replaces Playwright's own list. These are its entries that apply on a loopback origin.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

function findChromium(): string {
  const executablePath = (environment.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its path');
  return executablePath;
}

// Workers load this file again, with the main process's environment.
environment.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${environment.E2E_RUN_ID}`,
  fullyParallel: true,
  // A test keeps about one core busy, and one core stays free for its peaks.
  workers: Math.max(2, Math.min(availableParallelism() - 1, 6)),
  forbidOnly: Boolean(environment.CI),
  // A test that passes only on its retry is listed as flaky, with its first error.
  retries: environment.CI ? 1 : 0,
  reporter: 'list',
  timeout: environment.SCREENSHOT_DIR ? 240_000 : 90_000,
  expect: { timeout: 15_000 },
  // Playwright stores the named group in E2E_BASE_URL.
  webServer: environment.E2E_BASE_URL
    ? undefined
    : {
        command: 'node --import tsx dev/scripts/serve-export.ts',
        wait: { stdout: /Serving (?<e2e_base_url>\S+)\n/ },
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
      },
  use: {
    baseURL: environment.E2E_BASE_URL,
    viewport: { width: 412, height: 915 },
    locale: 'en-GB',
    permissions: ['camera', 'microphone'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: environment.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--disable-background-networking',
        '--disable-component-update',
        `--disable-features=${DISABLED_FEATURES.join()}`,
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
});
