import type { Diagnostics } from '../../src/ports/diagnostics';
import { getTempFiles } from './browser-temp-file-store';

export const browserDiagnostics: Diagnostics = {
  getSystemInfo: () => ({
    model: 'Simulated phone',
    chromium: /Chrome\/([\d.]+)/.exec(navigator.userAgent)?.[1] ?? 'unknown',
  }),
  // A browser keeps no record of why a page ended.
  listProcessExits: () => Promise.resolve([]),
  countCacheFiles: () => Promise.resolve(getTempFiles().size),
  // Every browser storage is addressed by path.
  hasPathDocumentIds: () => Promise.resolve(true),
};
