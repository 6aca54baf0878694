import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';

const VARIANTS = {
  info: { surfaceClass: 'border-border bg-surface', tone: 'secondary', icon: 'info' },
  success: { surfaceClass: 'border-border bg-surface', tone: 'success', icon: 'check-circle' },
  danger: {
    surfaceClass: 'border-danger bg-danger-surface',
    tone: 'danger',
    icon: 'alert-triangle',
  },
} as const;

interface NoticeProps {
  readonly message: string;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: IconName;
  readonly action?: Pick<ButtonProps, 'label' | 'onPress'>;
  readonly className?: string;
}

/** An inline banner for a lasting condition, such as view-only mode. */
export function Notice({
  message,
  variant = 'info',
  icon = VARIANTS[variant].icon,
  action,
  className = '',
}: NoticeProps): ReactElement {
  const { surfaceClass, tone } = VARIANTS[variant];
  const isStacked = useHasLargeText();
  return (
    <View
      className={`rounded-tile border ${isStacked ? '' : 'flex-row items-center'} ${surfaceClass} ${className}`}
    >
      <View className={`flex-row items-center gap-2.5 p-3 ${isStacked ? '' : 'flex-1'}`}>
        <Icon name={icon} size={18} tone={tone} />
        <Text
          role={variant === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="footnote"
          className="flex-1"
        >
          {message}
        </Text>
      </View>
      {action && (
        <Button
          {...action}
          variant="plain"
          className={isStacked ? '-mt-3 max-w-full self-end' : '-ml-3.5 max-w-[45%]'}
        />
      )}
    </View>
  );
}
