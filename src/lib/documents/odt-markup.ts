import { DocumentError } from './document-error';
import { createHeadingRole, createListRole, PARAGRAPH_ROLE, type BlockBuilder } from './text-block';
import type { XmlVisitor } from './xml-visitor';

const MAX_SPACE_COUNT = 80;

/** Deleted text, comments, furigana, and the descriptions and bytes of pictures. */
const SKIPPED_NAMES = new Set([
  'tracked-changes',
  'annotation',
  'note-citation',
  'ruby-text',
  'desc',
  'binary-data',
]);

/** With a password, the manifest is the only part that is not encrypted. */
export const ODT_MANIFEST_VISITOR: XmlVisitor = {
  skippedNames: SKIPPED_NAMES,
  onOpen(name) {
    if (name === 'encryption-data') throw new DocumentError('protected');
  },
};

export function createOdtVisitor(builder: BlockBuilder): XmlVisitor {
  let listDepth = 0;
  return {
    skippedNames: SKIPPED_NAMES,
    onOpen(name, getAttribute) {
      switch (name) {
        case 'p':
          return builder.openParagraph(
            listDepth > 0 ? createListRole(listDepth - 1) : PARAGRAPH_ROLE,
          );
        case 'h':
          return builder.openParagraph(createHeadingRole(Number(getAttribute('outline-level'))));
        case 'list':
          listDepth++;
          return;
        case 's':
          return builder.appendText(
            ' '.padEnd(Math.min(MAX_SPACE_COUNT, Number(getAttribute('c')))),
          );
        case 'tab':
          return builder.appendText('\t');
        case 'line-break':
          return builder.appendText('\n');
        case 'table-row':
          return builder.openRow();
        case 'table-cell':
          return builder.openCell();
      }
    },
    onText: (text) => builder.appendText(text.replace(/[ \t\n]+/g, ' ')),
    onClose(name) {
      if (name === 'p' || name === 'h') builder.closeParagraph();
      else if (name === 'list') listDepth--;
      else if (name === 'table-row') builder.closeRow();
    },
  };
}
