import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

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
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-tile border px-3 ${surfaceClass} ${className}`}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text
        role={variant === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="footnote"
        className="flex-1 py-3"
      >
        {message}
      </Text>
      {action && <Button {...action} variant="plain" className="-mx-3 max-w-[45%]" />}
    </View>
  );
}
