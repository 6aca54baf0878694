import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/primitives/Text';
import { DELETE_ORIGINALS_QUESTION } from '../../messages/import-messages';

/** The footer does not scroll, so its text must leave room for the list. */
const MAX_FONT_SCALE = 1.4;

interface ImportFooterProps {
  readonly canDelete: boolean;
  readonly onDelete: () => void;
  readonly onClose: () => void;
}

export function ImportFooter({ canDelete, onDelete, onClose }: ImportFooterProps): ReactElement {
  if (!canDelete) return <Button label="Done" onPress={onClose} />;
  return (
    <View className="gap-1 rounded-card border border-border bg-surface p-4.5">
      <Text role="heading" aria-level={2} isBold maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {DELETE_ORIGINALS_QUESTION}
      </Text>
      <Text variant="footnote" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Each copy is read back and checked first.
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button label="No, keep them" onPress={onClose} className="max-w-full grow" />
        <Button
          label="Delete originals"
          variant="secondary"
          onPress={onDelete}
          className="max-w-full grow"
        />
      </View>
    </View>
  );
}
