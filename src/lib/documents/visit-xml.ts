import { SaxesParser } from 'saxes';
import { throwIfAborted } from '../abort';
import { hasSliceEnded, yieldToEventLoop } from '../time-slices';
import { DocumentError } from './document-error';

const CHUNK_BYTES = 8 * 1024;

export type AttributeGetter = (localName: string) => string | undefined;

/** Names have no prefix, since a writer may choose any. */
export interface XmlVisitor {
  /** These elements are not visited, nor is their content. */
  readonly skippedNames: ReadonlySet<string>;
  onOpen(name: string, getAttribute: AttributeGetter): void;
  onText?(text: string): void;
  onClose?(name: string): void;
}

function getLocalName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function createParser(visitor: XmlVisitor): SaxesParser {
  const parser = new SaxesParser({ position: false, xmlns: false });
  let skippedDepth = 0;
  parser.on('opentag', ({ name, attributes }) => {
    const localName = getLocalName(name);
    if (skippedDepth > 0 || visitor.skippedNames.has(localName)) {
      skippedDepth++;
      return;
    }
    visitor.onOpen(
      localName,
      (attributeName) =>
        Object.entries<string>(attributes).find(
          ([key]) => getLocalName(key) === attributeName,
        )?.[1],
    );
  });
  parser.on('text', (text) => {
    if (skippedDepth === 0) visitor.onText?.(text);
  });
  parser.on('closetag', ({ name }) => {
    if (skippedDepth > 0) skippedDepth--;
    else visitor.onClose?.(getLocalName(name));
  });
  parser.on('error', (cause) => {
    throw new DocumentError('malformed', { cause });
  });
  return parser;
}

/** Parses in time slices and builds no tree. Stops early once `isDone` returns true. */
export async function visitXml(
  bytes: Uint8Array,
  visitor: XmlVisitor,
  signal: AbortSignal,
  isDone: () => boolean,
): Promise<void> {
  const parser = createParser(visitor);
  const decoder = new TextDecoder();
  for (let offset = 0; offset < bytes.length && !isDone(); offset += CHUNK_BYTES) {
    if (hasSliceEnded()) await yieldToEventLoop(signal);
    parser.write(decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTES), { stream: true }));
  }
  throwIfAborted(signal);
}
