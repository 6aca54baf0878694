import type { ReactElement } from 'react';
import { Icon, type IconName } from '../primitives/Icon';
import { Spinner } from '../feedback/Spinner';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const VARIANTS = {
  primary: { surfaceClass: 'bg-accent', tone: 'onAccent' },
  secondary: { surfaceClass: 'border border-border bg-surface', tone: 'primary' },
  danger: { surfaceClass: 'bg-danger', tone: 'inverse' },
  plain: { surfaceClass: '', tone: 'accent' },
} as const;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement {
  const { surfaceClass, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => isBusy || onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4.5 py-2 ${surfaceClass} ${className}`}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text isBold tone={tone} variant="secondary" className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
