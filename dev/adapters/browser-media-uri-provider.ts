import { createMemoryReader } from '../../src/lib/byte-io';
import type { MediaContent, MediaUriProvider } from '../../src/ports/media-uri-provider';
import { MEDIA_PATH_PREFIX, type MediaReply, type MediaRequest } from '../workers/media-protocol';
import { convertRotatedWebp } from './upright-bitmap';

const URI_PREFIX = location.origin + MEDIA_PATH_PREFIX;
const contentsByUri = new Map<string, Promise<MediaContent>>();

export function isMediaUri(uri: string): boolean {
  return uri.startsWith(URI_PREFIX);
}

export function listMediaUris(): string[] {
  return [...contentsByUri.keys()];
}

/** Chromium's image element ignores a WebP's EXIF orientation. */
async function toUprightContent(content: MediaContent): Promise<MediaContent> {
  if (content.mime !== 'image/webp') return content;
  const bytes = new Uint8Array(content.sizeBytes);
  await content.readRange(0, bytes);
  const png = await convertRotatedWebp(bytes);
  if (!png) return content;
  return { ...createMemoryReader(new Uint8Array(await png.arrayBuffer())), mime: png.type };
}

async function readMedia({ uri, offset, length }: MediaRequest): Promise<MediaReply | null> {
  const content = await contentsByUri.get(uri);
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
      contentsByUri.set(
        uri,
        toUprightContent(content).catch(() => content),
      );
      return uri;
    },
    revokeUri: (uri) => void contentsByUri.delete(uri),
    revokeAllUris: () => contentsByUri.clear(),
  };
}
