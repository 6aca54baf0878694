import { useEffect, useState, type ReactElement } from 'react';
import { TextField } from '../../components/forms/TextField';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { isPaper } from '../../lib/catalog/papers/paper-type';
import { MAX_CAPTION_LENGTH, type Item } from '../../lib/vault';
import { getErrorMessage } from '../../messages/error-message';
import { t } from '../../messages/translate';
import { joinSentences } from '../../messages/list-messages';
import { getCaptionDrafts } from '../../services/catalog/caption-drafts';

/** An unplug or a killed process loses only what was typed since the last pause this long. */
const SAVE_DELAY_MS = 1000;

/** Saves when typing pauses, when it is closed in any way, and on a lock. */
export function CaptionField({ item }: { readonly item: Item }): ReactElement | null {
  const { texts, saveDrafts } = getCaptionDrafts(useSession());
  const { showError } = useToast();
  const isWritable = useIsWritable();
  const [text, setText] = useState(texts.get(item.id) ?? item.caption ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      saveDrafts().then(
        () => setErrorMessage(null),
        (error: unknown) =>
          setErrorMessage(joinSentences([t('viewer.caption.notSaved'), getErrorMessage(error)])),
      );
    }, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, saveDrafts]);
  useEffect(() => () => void saveDrafts().catch(showError), [saveDrafts, showError]);

  if (!isWritable && text === '') return null;
  const limitMessage =
    text.length >= MAX_CAPTION_LENGTH
      ? t('viewer.caption.limit', { count: MAX_CAPTION_LENGTH })
      : null;
  return (
    <TextField
      multiline
      label={isPaper(item) ? t('viewer.caption.noteLabel') : t('viewer.caption.label')}
      placeholder={
        isPaper(item) ? t('viewer.caption.notePlaceholder') : t('viewer.caption.placeholder')
      }
      readOnly={!isWritable}
      maxLength={MAX_CAPTION_LENGTH}
      textAlignVertical="top"
      style={{ minHeight: 60, maxHeight: 126 }}
      value={text}
      errorMessage={errorMessage ?? limitMessage}
      onChangeText={(nextText) => {
        texts.set(item.id, nextText);
        setText(nextText);
      }}
    />
  );
}
