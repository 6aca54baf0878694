import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const projectRoot = path.resolve(__dirname, '../..');

export default {
  ...baseConfig,
  testDir: __dirname,
  outputDir: path.join(projectRoot, baseConfig.outputDir!),
  webServer: [baseConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: projectRoot }))[0],
} satisfies PlaywrightTestConfig;
