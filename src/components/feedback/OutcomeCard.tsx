import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import type { ToastAction } from '../../hooks/feedback/use-overlays';
import { t } from '../../messages/translate';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { FloatingSurface } from '../layout/FloatingSurface';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

/** A longer text scrolls, so that the card leaves a part of the screen free. */
const MAX_TEXT_HEIGHT_FRACTION = 0.36;

const TONE_ICONS = {
  success: { name: 'check-circle', tone: 'success' },
  notice: { name: 'info', tone: 'secondary' },
  failure: { name: 'alert-circle', tone: 'danger' },
} as const;

export interface OutcomeDescription {
  /** A `success` is dismissed once it has been on screen; the others wait for the user. */
  readonly tone: keyof typeof TONE_ICONS;
  readonly title: string;
  readonly message?: string;
  readonly actions?: readonly ToastAction[];
}

interface OutcomeCardProps extends OutcomeDescription {
  /** The outcomes that follow this one. */
  readonly queuedCount: number;
  readonly onDismiss: () => void;
}

export function OutcomeCard({
  tone,
  title,
  message,
  actions = [],
  queuedCount,
  onDismiss,
}: OutcomeCardProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_TEXT_HEIGHT_FRACTION;
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title),
    [message, title],
  );

  return (
    <FloatingSurface role={tone === 'failure' ? 'alert' : 'status'} className="mt-2">
      <View className="flex-row items-start gap-2.5 py-1.5 pl-4.5 pr-2.5">
        <View className="h-11 justify-center">
          <Icon {...TONE_ICONS[tone]} size={18} />
        </View>
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          className="flex-1"
          contentContainerClassName="min-h-11 justify-center py-2.5"
          style={{ maxHeight }}
        >
          <Text variant="secondary" isBold>
            {title}
          </Text>
          {message ? (
            <Text variant="footnote" tone="secondary">
              {message}
            </Text>
          ) : null}
          {queuedCount > 0 && (
            <Text variant="caption" tone="secondary" isMono className="pt-1">
              {t('controls.outcome.queuedCount', { count: queuedCount })}
            </Text>
          )}
        </ScrollView>
        <IconButton
          icon="x"
          label={t('controls.navigation.dismiss')}
          variant="plain"
          onPress={onDismiss}
        />
      </View>
      {actions.length > 0 && (
        <View className="-mt-3 flex-row flex-wrap justify-end px-1 pb-1">
          {actions.map((action) => (
            <Button key={action.label} variant="plain" className="max-w-full" {...action} />
          ))}
        </View>
      )}
    </FloatingSurface>
  );
}
