import type { ReactElement } from 'react';
import { Icon, type IconName } from '../primitives/Icon';
import type { Tone } from '../primitives/tone';
import { Touchable } from '../primitives/Touchable';

const VARIANT_CLASSES = {
  filled: 'border border-border bg-surface',
  plain: '',
  floating: 'border border-floating-border bg-floating',
  accent: 'bg-accent',
};

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANT_CLASSES;
  readonly tone?: Tone;
  readonly size?: number;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  tone = variant === 'accent' ? 'onAccent' : 'primary',
  size = 44,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${VARIANT_CLASSES[variant]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} tone={tone} />
    </Touchable>
  );
}
