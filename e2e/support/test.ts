import { test as base, expect } from '@playwright/test';
import { MEDIA_PATH_PREFIX } from '../../dev/workers/media-protocol';
import { connectDevice, type Device } from './device';

const SAFE_AREA_INSETS = { top: 24, bottom: 16 };

interface Fixtures {
  /** Operates and inspects the simulated phone, after `openApp`. */
  device: Device;
  /** Console errors and uncaught exceptions. A test that provokes one asserts and removes it. */
  pageErrors: string[];
  /** Every URL that was requested. One outside the app's origin fails the test. */
  requestedUrls: string[];
}

export const test = base.extend<Fixtures>({
  page: async ({ page, context }, provide) => {
    // An unconnected route keeps Metro from reloading the page when a source file changes.
    await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await provide(page);
  },

  device: ({ page }, provide) => provide(connectDevice(page)),

  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().stack || String(event.error())));
      context.on('console', (message) => {
        // Chromium logs each read of a revoked media URI, which is meant to fail.
        const { url } = message.location();
        if (message.type() !== 'error' || url.includes(MEDIA_PATH_PREFIX)) return;
        errors.push(`${message.text()} (${url.split('?')[0]})`);
      });
      await provide(errors);
      expect(errors, 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],

  requestedUrls: [
    async ({ context, baseURL }, provide) => {
      const urls: string[] = [];
      context.on('request', (request) => urls.push(request.url()));
      context.on('page', (page) => page.on('websocket', (socket) => urls.push(socket.url())));
      await provide(urls);
      const appOrigin = new URL(baseURL!).origin;
      const externalUrls = urls.filter(
        (url) => !url.startsWith('data:') && new URL(url).origin !== appOrigin,
      );
      expect(externalUrls, `requests outside ${appOrigin}`).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
