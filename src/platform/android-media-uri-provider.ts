import type {
  MediaReadRequest,
  VaultNative,
} from '../../modules/vault-native/src/vault-native-types';
import { readByteRange } from '../lib/byte-io';
import { createErrorRecorder } from '../lib/error-log';
import type { MediaContent, MediaUriProvider } from '../ports/media-uri-provider';

export function createAndroidMediaUriProvider(native: VaultNative): MediaUriProvider {
  const contentsByUri = new Map<string, MediaContent>();

  async function answerRead({ requestId, uri, offset, length }: MediaReadRequest): Promise<void> {
    const content = contentsByUri.get(uri);
    const bytes =
      content &&
      (await readByteRange(content, offset, length).catch(createErrorRecorder('readMediaRange')));
    if (bytes && contentsByUri.has(uri)) native.completeMediaRead(requestId, bytes);
    else native.failMediaRead(requestId);
  }

  function revokeUri(uri: string): void {
    if (contentsByUri.delete(uri)) native.revokeMediaUri(uri);
  }

  native.addListener('onMediaRead', (request) => void answerRead(request));
  return {
    createUri(content) {
      const uri = native.createMediaUri(content.mime, content.sizeBytes);
      contentsByUri.set(uri, content);
      return uri;
    },
    revokeUri,
    revokeAllUris: () => [...contentsByUri.keys()].forEach(revokeUri),
  };
}
