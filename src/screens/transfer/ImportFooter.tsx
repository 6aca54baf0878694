import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/controls/Button';
import { Text } from '../../components/primitives/Text';
import { useSession } from '../../hooks/session/use-session';
import { getDeletionText } from '../../messages/import-messages';
import { t } from '../../messages/translate';
import type { ImportRecord } from '../../services/import/import-operation';
import { importDuplicates, skipDuplicates } from '../../services/import/start-import';

/** The footer does not scroll, so its text must leave room for the list. */
const MAX_FONT_SCALE = 1.4;

interface QuestionProps {
  readonly title: string;
  readonly message: string;
  readonly defaultAnswer: Pick<ButtonProps, 'label' | 'onPress'>;
  readonly otherAnswer: Pick<ButtonProps, 'label' | 'onPress'>;
}

function Question({ title, message, defaultAnswer, otherAnswer }: QuestionProps): ReactElement {
  return (
    <View className="gap-1 rounded-card border border-border bg-surface p-4.5">
      <Text role="heading" aria-level={2} isBold maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
      <Text variant="footnote" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {message}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button {...defaultAnswer} className="max-w-full grow" />
        <Button {...otherAnswer} variant="secondary" className="max-w-full grow" />
      </View>
    </View>
  );
}

interface ImportFooterProps {
  readonly record: ImportRecord;
  /** The picked or shared duplicates to ask about. */
  readonly undecidedCount: number;
  readonly canDelete: boolean;
  readonly onDelete: () => void;
  readonly onClose: () => void;
}

export function ImportFooter(props: ImportFooterProps): ReactElement {
  const { record, undecidedCount, canDelete, onDelete, onClose } = props;
  const session = useSession();
  if (undecidedCount > 0) {
    return (
      <Question
        title={t('importing.duplicates.question', { count: undecidedCount })}
        message={t('importing.duplicates.explanation', { count: undecidedCount })}
        defaultAnswer={{
          label: t('importing.duplicates.skip'),
          onPress: () => void skipDuplicates(session, record),
        }}
        otherAnswer={{
          label: t('importing.duplicates.importAnyway'),
          onPress: () => void importDuplicates(session, record),
        }}
      />
    );
  }
  if (!canDelete) return <Button label={t('common.done')} onPress={onClose} />;
  const counts = record.outcome?.counts ?? { archiveCount: 0 };
  return (
    <Question
      title={getDeletionText('question', counts)}
      message={t('importing.deletion.explanation')}
      defaultAnswer={{ label: getDeletionText('keep', counts), onPress: onClose }}
      otherAnswer={{ label: getDeletionText('delete', counts), onPress: onDelete }}
    />
  );
}
