import type { JSHandle, Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type * as AdapterBundle from './adapter-bundle';

let bundleText: string | undefined;

/** Opens an empty page on the app's origin, with the browser adapters and without the app. */
export async function loadAdapters(page: Page): Promise<JSHandle<typeof AdapterBundle>> {
  bundleText ??= buildSync({
    entryPoints: [require.resolve('./adapter-bundle')],
    bundle: true,
    globalName: 'adapters',
    write: false,
    logLevel: 'error',
  }).outputFiles[0]!.text;
  await page.route('/adapters', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/adapters');
  await page.addScriptTag({ content: bundleText });
  return page.evaluateHandle('adapters');
}
