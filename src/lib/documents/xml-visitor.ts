import { SaxesParser } from 'saxes';

type AttributeGetter = (localName: string) => string | undefined;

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

/** The result takes a document in chunks, builds no tree, and throws on malformed markup. */
export function createXmlParser(visitor: XmlVisitor): (bytes: Uint8Array) => void {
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
  const decoder = new TextDecoder();
  return (bytes) => void parser.write(decoder.decode(bytes, { stream: true }));
}
