import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FloatingSurface } from '../layout/FloatingSurface';
import { IconButton } from '../controls/IconButton';
import { ProgressBar } from './ProgressBar';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { t } from '../../messages/translate';

/** The card cannot be dismissed, so it must leave room to use the screen. */
const MAX_FONT_SCALE = 1.5;

interface ProgressCardProps {
  readonly title: string;
  readonly currentName: string | null;
  readonly fraction: number;
  /** Count, speed and time left. */
  readonly statistics: string;
  readonly isCancelling: boolean;
  readonly onCancel: () => void;
  readonly onOpenDetails?: () => void;
}

export function ProgressCard({
  title,
  currentName,
  fraction,
  statistics,
  isCancelling,
  onCancel,
  onOpenDetails,
}: ProgressCardProps): ReactElement {
  return (
    <FloatingSurface role="group" aria-label={title} className="mt-2 gap-2 px-4.5 pb-3.5 pt-2.5">
      <View className="min-h-11 justify-center pr-12">
        <Text variant="secondary" isBold numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {isCancelling ? t('controls.progress.cancelling') : title}
        </Text>
        {currentName ? (
          <Text
            variant="footnote"
            tone="secondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {currentName}
          </Text>
        ) : null}
      </View>
      <ProgressBar label={t('controls.progress.label', { title })} fraction={fraction} />
      {statistics ? (
        <Text variant="caption" tone="secondary" isMono maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {statistics}
        </Text>
      ) : null}
      {onOpenDetails && (
        <Touchable
          aria-label={t('controls.progress.showDetails')}
          onPress={() => onOpenDetails()}
          className="absolute inset-0 active:bg-fill"
        />
      )}
      <View className="absolute right-2.5 top-2.5">
        <IconButton
          icon="x"
          label={t('common.cancel')}
          isDisabled={isCancelling}
          onPress={onCancel}
        />
      </View>
    </FloatingSurface>
  );
}
