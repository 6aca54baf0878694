import {
  createHeadingRole,
  createListRole,
  PARAGRAPH_ROLE,
  type BlockBuilder,
  type ParagraphRole,
} from './text-block';
import type { XmlVisitor } from './xml-visitor';

/** A text box's second copy, tab stops, furigana, and the earlier state of tracked changes. */
const SKIPPED_NAMES = new Set(['Fallback', 'tabs', 'rt', 'del', 'moveFrom', 'pPrChange']);
const BODY_OUTLINE_LEVEL = 9;

/** Fills `roles` by style id. Ids are in the author's language, and built-in names in English. */
export function createDocxStyleVisitor(roles: Map<string, ParagraphRole>): XmlVisitor {
  let styleId = '';
  return {
    skippedNames: SKIPPED_NAMES,
    onOpen(name, getAttribute) {
      if (name === 'style') styleId = getAttribute('styleId') ?? '';
      if (name !== 'name') return;
      const styleName = getAttribute('val')?.toLowerCase() ?? '';
      const [, family, level = '1'] =
        /^(title|heading|list bullet|list number)(?: (\d))?$/.exec(styleName) ?? [];
      if (family?.startsWith('list')) roles.set(styleId, createListRole(Number(level) - 1));
      else if (family) roles.set(styleId, createHeadingRole(Number(level)));
    },
  };
}

export function createDocxVisitor(
  builder: BlockBuilder,
  styleRoles: ReadonlyMap<string, ParagraphRole>,
): XmlVisitor {
  let isInText = false;
  return {
    skippedNames: SKIPPED_NAMES,
    onOpen(name, getAttribute) {
      isInText = name === 't';
      switch (name) {
        case 'p':
          return builder.openParagraph(PARAGRAPH_ROLE);
        case 'pStyle':
          return builder.setRole(styleRoles.get(getAttribute('val') ?? '') ?? PARAGRAPH_ROLE);
        case 'ilvl':
          return builder.setRole(createListRole(Number(getAttribute('val'))));
        case 'numId':
          if (getAttribute('val') === '0') builder.setRole(PARAGRAPH_ROLE);
          return;
        case 'outlineLvl': {
          const level = Number(getAttribute('val'));
          if (level < BODY_OUTLINE_LEVEL) builder.setRole(createHeadingRole(level + 1));
          return;
        }
        case 'tab':
          return builder.appendText('\t');
        case 'br':
        case 'cr':
          return builder.appendText('\n');
        case 'noBreakHyphen':
          return builder.appendText('-');
        case 'tr':
          return builder.openRow();
        case 'tc':
          return builder.openCell();
      }
    },
    onText(text) {
      if (isInText) builder.appendText(text);
    },
    onClose(name) {
      isInText = false;
      if (name === 'p') builder.closeParagraph();
      else if (name === 'tr') builder.closeRow();
    },
  };
}
