import { joinSentences } from './list-messages';
import { t } from './translate';

/** `paragraph` is the title and the message as one text. */
export function describeUnmountableDrive(): { title: string; message: string; paragraph: string } {
  const message = t('backup.drive.unmountableAdvice');
  const paragraph = joinSentences([t('backup.drive.unmountableSentence'), message]);
  return { title: t('backup.drive.unmountableTitle'), message, paragraph };
}

export function describeRefusedDirectories(): string {
  return t('backup.drive.refusedDirectory');
}
