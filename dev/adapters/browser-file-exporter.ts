import type { FileExporter } from '../../src/ports/temp-file-store';
import { runSystemActivity } from '../device/system-ui';
import { readTempBlob } from './browser-temp-file-store';

/** A download stands in for the share sheet. */
export function createBrowserFileExporter(): FileExporter {
  return {
    shareFile: (uri) =>
      runSystemActivity(async () => {
        const file = await readTempBlob(uri);
        const link = document.createElement('a');
        // With any other type, the browser would change the name's extension to match it.
        link.href = URL.createObjectURL(new Blob([file], { type: 'application/octet-stream' }));
        link.download = file instanceof File ? file.name : '';
        link.click();
        URL.revokeObjectURL(link.href);
      }),
  };
}
