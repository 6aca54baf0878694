import type { MediaContent, MediaUriProvider } from '../../src/ports/media-uri-provider';
import { MEDIA_PATH_PREFIX, type MediaReply, type MediaRequest } from '../workers/media-protocol';

const URI_PREFIX = location.origin + MEDIA_PATH_PREFIX;
const contentsByUri = new Map<string, MediaContent>();

export function isMediaUri(uri: string): boolean {
  return uri.startsWith(URI_PREFIX);
}

export function listMediaUris(): string[] {
  return [...contentsByUri.keys()];
}

async function readMedia({ uri, offset, length }: MediaRequest): Promise<MediaReply | null> {
  const content = contentsByUri.get(uri);
  if (!content) return null;
  const bytes = new Uint8Array(length);
  const byteCount = length === 0 ? 0 : await content.readRange(offset, bytes);
  if (byteCount !== length || !contentsByUri.has(uri)) return null;
  return { mime: content.mime, sizeBytes: content.sizeBytes, bytes };
}

async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  serviceWorker.onmessage = async ({ data, ports: [port] }: MessageEvent<MediaRequest>) => {
    const reply = await readMedia(data).catch(() => null);
    port?.postMessage(reply, reply ? [reply.bytes.buffer] : []);
  };
  await serviceWorker.register('/service-worker.js');
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.oncontrollerchange = resolve;
    active?.postMessage('claim');
  });
}

export async function createBrowserMediaUriProvider(): Promise<MediaUriProvider> {
  await startServiceWorker();
  return {
    createUri(content) {
      const uri = URI_PREFIX + crypto.randomUUID();
      contentsByUri.set(uri, content);
      return uri;
    },
    revokeUri: (uri) => void contentsByUri.delete(uri),
    revokeAllUris: () => contentsByUri.clear(),
  };
}
