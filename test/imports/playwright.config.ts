import type { PlaywrightTestConfig } from '@playwright/test';
import corpusConfig from '../corpus/playwright.config';

export default { ...corpusConfig, testDir: __dirname } satisfies PlaywrightTestConfig;
