import { shareAsync } from 'expo-sharing';
import { getFileIntents } from '../../modules/vault-native/src/file-intents-module';
import type { FileExporter } from '../ports/temp-file-store';

export function createAndroidFileExporter(): FileExporter {
  const intents = getFileIntents();
  return {
    // Many apps accept one file but not a list of one.
    shareFiles: (uris, mime) =>
      uris.length === 1
        ? shareAsync(uris[0]!, { mimeType: mime ?? undefined })
        : intents.sendFiles(uris, mime ?? '*/*'),
    viewFile: (uri, mime) => intents.viewFile(uri, mime),
  };
}
