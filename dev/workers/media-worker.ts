// Answers requests for media URIs with ranges that it reads from the page. It stores nothing.
import { MEDIA_PATH_PREFIX, type MediaReply, type MediaRequest } from './media-protocol';

// TypeScript's WebWorker library cannot be loaded beside its DOM library.
type Client = Pick<MessagePort, 'postMessage'>;
interface ServiceWorkerEvent {
  readonly request: Request;
  readonly clientId: string;
  respondWith(response: Promise<Response>): void;
  waitUntil(task: Promise<void>): void;
}
declare const self: {
  readonly clients: { claim(): Promise<void>; get(id: string): Promise<Client | undefined> };
  skipWaiting(): Promise<void>;
  addEventListener(type: string, listener: (event: ServiceWorkerEvent) => void): void;
};

const READ_BYTES = 1024 * 1024;

async function requestRange(clientId: string, request: MediaRequest): Promise<MediaReply> {
  const client = await self.clients.get(clientId);
  if (!client) throw new Error(`client ${clientId} is closed`);
  const { port1, port2 } = new MessageChannel();
  const reply = await new Promise<MediaReply | null>((resolve) => {
    port1.onmessage = (event: MessageEvent<MediaReply | null>) => resolve(event.data);
    client.postMessage(request, [port2]);
  });
  port1.close();
  if (!reply) throw new Error(`uri ${request.uri} is revoked or unreadable`);
  return reply;
}

/** `end` is exclusive. Null if `header` is not a single byte range. */
function parseRange(
  header: string | null,
  sizeBytes: number,
): { start: number; end: number } | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (first) {
    return { start: Number(first), end: last ? Math.min(Number(last) + 1, sizeBytes) : sizeBytes };
  }
  return last ? { start: Math.max(0, sizeBytes - Number(last)), end: sizeBytes } : null;
}

function createBody(clientId: string, uri: string, start: number, end: number): ReadableStream {
  let offset = start;
  return new ReadableStream(
    {
      async pull(controller) {
        const length = Math.min(READ_BYTES, end - offset);
        controller.enqueue((await requestRange(clientId, { uri, offset, length })).bytes);
        offset += length;
        if (offset === end) controller.close();
      },
    },
    { highWaterMark: 0 },
  );
}

async function createResponse({ clientId, request }: ServiceWorkerEvent): Promise<Response> {
  const uri = request.url;
  const { mime, sizeBytes } = await requestRange(clientId, { uri, offset: 0, length: 0 });
  const range = parseRange(request.headers.get('Range'), sizeBytes);
  const { start, end } = range ?? { start: 0, end: sizeBytes };
  const headers = new Headers({ 'Accept-Ranges': 'bytes', 'Cache-Control': 'no-store' });
  if (range && start >= end) {
    headers.set('Content-Range', `bytes */${sizeBytes}`);
    return new Response(null, { status: 416, headers });
  }
  headers.set('Content-Type', mime);
  headers.set('Content-Length', String(end - start));
  if (range) headers.set('Content-Range', `bytes ${start}-${end - 1}/${sizeBytes}`);
  const body = createBody(clientId, uri, start, end);
  return new Response(body, { status: range ? 206 : 200, headers });
}

self.addEventListener('install', (event) => event.waitUntil(self.skipWaiting()));
// A page that loaded without a controller, first or by a forced reload, sends a message.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith(MEDIA_PATH_PREFIX)) return;
  event.respondWith(createResponse(event).catch(() => Response.error()));
});
