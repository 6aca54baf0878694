const ZERO_WIDTH_SPACE = '\u200b';
/** The extension of a word that may be wider than a line. */
const EXTENSION = /(\S{6})(\.\d?[a-z][a-z\d]{1,4}\b)/gi;

/**
 * A word that is wider than its line is cut at any letter, as in "Passport.p / df". This lets the
 * file names in `text` wrap before their extension and after their underscores instead.
 */
export function addFileNameBreaks(text: string): string {
  const breakableText = text.replace(EXTENSION, `$1${ZERO_WIDTH_SPACE}$2`);
  return breakableText === text ? text : breakableText.replace(/_+/g, `$&${ZERO_WIDTH_SPACE}`);
}
