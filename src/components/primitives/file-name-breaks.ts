import { splitFileName } from '../../lib/media/file-extension';

const ZERO_WIDTH_SPACE = '\u200b';
/** The extension of a word that may be wider than a line. A shorter one moves to the next. */
const EXTENSION = /(^\S{8,9}|\S{10})(\.\d?[a-z][a-z\d]{1,4}\b)/gi;

/** Such as the name of a folder. */
const LONG_WORD = /\S{16,}/g;
/** Up to the first place where a line can end. Scripts beyond Arabic mostly wrap without spaces. */
const FIRST_WORD = /^[!-,.-\u06ff]*/;

const addUnderscoreBreaks = (text: string): string => text.replace(/_+/g, `$&${ZERO_WIDTH_SPACE}`);

/**
 * A word that is wider than its line is cut at any letter, as in "Passport.p / df". This lets the
 * file names in `text` wrap before their extension and after their underscores instead.
 */
export function addFileNameBreaks(text: string): string {
  const breakableText = text.replace(EXTENSION, `$1${ZERO_WIDTH_SPACE}$2`);
  return breakableText === text
    ? text.replace(LONG_WORD, addUnderscoreBreaks)
    : addUnderscoreBreaks(breakableText);
}

/**
 * The props of a `Text` that shows `name`, without its extension, on a tile with lines of about
 * `lineLength` letters. A first word that is longer gets an ellipsis instead of a second line.
 */
export function getTileNameProps(
  name: string,
  lineLength: number,
): { children: string; numberOfLines: number } {
  const children = addUnderscoreBreaks(splitFileName(name).stem);
  return { children, numberOfLines: FIRST_WORD.exec(children)![0].length > lineLength ? 1 : 2 };
}
