import type { FileExporter } from '../../src/ports/temp-file-store';
import { runSystemActivity } from '../device/system-ui';
import { readTempBlob } from './browser-temp-file-store';

/** Chromium drops the downloads of a page that starts more than ten a second. */
const DOWNLOAD_INTERVAL_MS = 120;

async function downloadFiles(uris: readonly string[]): Promise<void> {
  for (const [uriIndex, uri] of uris.entries()) {
    if (uriIndex > 0) await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    const file = await readTempBlob(uri);
    const link = document.createElement('a');
    // With any other type, the browser would change the name's extension to match it.
    link.href = URL.createObjectURL(new Blob([file], { type: 'application/octet-stream' }));
    link.download = file instanceof File ? file.name : '';
    link.click();
    URL.revokeObjectURL(link.href);
  }
}

/** Downloads stand in for the share sheet and for the app that opens a file. */
export function createBrowserFileExporter(): FileExporter {
  return {
    shareFiles: (uris) => runSystemActivity(() => downloadFiles(uris)),
    viewFile: (uri) => runSystemActivity(() => downloadFiles([uri])),
  };
}
