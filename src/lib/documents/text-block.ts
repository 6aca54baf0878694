/** A heading's `level` starts at 1, and a list item's `depth` at 0. */
export type ParagraphRole =
  | { readonly type: 'paragraph' }
  | { readonly type: 'heading'; readonly level: number }
  | { readonly type: 'listItem'; readonly depth: number };

export type TextBlock =
  | (ParagraphRole & { readonly text: string })
  | { readonly type: 'tableRow'; readonly cells: readonly string[] };

const MAX_LEVEL = 9;

export const PARAGRAPH_ROLE: ParagraphRole = { type: 'paragraph' };

/** Levels come from the file, so they can be any number or NaN. */
function clampLevel(level: number, minLevel: number): number {
  return Math.min(MAX_LEVEL, Math.max(minLevel, Math.trunc(level) || 0));
}

export function createHeadingRole(level: number): ParagraphRole {
  return { type: 'heading', level: clampLevel(level, 1) };
}

export function createListRole(depth: number): ParagraphRole {
  return { type: 'listItem', depth: clampLevel(depth, 0) };
}

export function getBlockText(block: TextBlock): string {
  return block.type === 'tableRow' ? block.cells.join('\t') : block.text;
}

/** Flattens nested markup: a table in a cell is that cell's text, and a text box is a block. */
export class BlockBuilder {
  readonly blocks: TextBlock[] = [];
  textLength = 0;
  private readonly paragraphs: { role: ParagraphRole; text: string }[] = [];
  private rowDepth = 0;
  private cells: string[] = [];

  openParagraph(role: ParagraphRole): void {
    this.paragraphs.push({ role, text: '' });
  }

  /** A numbered heading stays a heading. */
  setRole(role: ParagraphRole): void {
    const paragraph = this.paragraphs.at(-1);
    if (paragraph && paragraph.role.type !== 'heading') paragraph.role = role;
  }

  /** Ignored outside a paragraph. */
  appendText(text: string): void {
    const paragraph = this.paragraphs.at(-1);
    if (!paragraph) return;
    paragraph.text += text;
    this.textLength += text.length;
  }

  closeParagraph(): void {
    const paragraph = this.paragraphs.pop();
    const text = paragraph?.text.trim();
    if (!paragraph || !text) return;
    if (this.rowDepth === 0) {
      this.blocks.push({ ...paragraph.role, text });
      return;
    }
    const cellText = this.cells.pop();
    this.cells.push(cellText ? `${cellText} ${text}` : text);
  }

  openRow(): void {
    if (this.rowDepth++ === 0) this.cells = [];
  }

  openCell(): void {
    if (this.rowDepth === 1) this.cells.push('');
  }

  closeRow(): void {
    const { cells } = this;
    if (--this.rowDepth === 0 && cells.some(Boolean)) this.blocks.push({ type: 'tableRow', cells });
  }

  /** Keeps the text of the elements in which reading stopped. */
  closeOpenElements(): void {
    while (this.paragraphs.length > 0) this.closeParagraph();
    while (this.rowDepth > 0) this.closeRow();
  }
}
