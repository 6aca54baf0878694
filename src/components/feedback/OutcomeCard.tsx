import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { ToastAction } from '../../hooks/feedback/use-overlays';
import { t } from '../../messages/translate';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { FloatingSurface } from '../layout/FloatingSurface';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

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
        <View className="min-h-11 flex-1 justify-center py-2.5">
          <Text variant="secondary" isBold numberOfLines={3}>
            {title}
          </Text>
          {message ? (
            <Text variant="footnote" tone="secondary" numberOfLines={6}>
              {message}
            </Text>
          ) : null}
          {queuedCount > 0 && (
            <Text variant="caption" tone="secondary" isMono className="pt-1">
              {t('controls.outcome.queuedCount', { count: queuedCount })}
            </Text>
          )}
        </View>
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
            <Button key={action.label} variant="plain" {...action} />
          ))}
        </View>
      )}
    </FloatingSurface>
  );
}
