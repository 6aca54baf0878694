import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { playHaptic } from '../../hooks/feedback/haptics';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { Tone } from '../primitives/tone';
import { Touchable } from '../primitives/Touchable';
import { joinPhrases } from '../../messages/list-messages';

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-3 px-4.5 py-2.5';

interface RowContentProps {
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconName;
  readonly iconTone?: Tone;
  /** Replaces the icon, for a thumbnail. */
  readonly leading?: ReactNode;
  readonly value?: string;
  readonly isValueMono?: boolean;
  readonly isDestructive?: boolean;
}

function RowContent({
  label,
  description,
  icon,
  leading,
  value,
  isValueMono,
  isDestructive,
  iconTone = isDestructive ? 'danger' : 'secondary',
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <Icon name={icon} tone={iconTone} />)}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text tone={isDestructive ? 'danger' : 'primary'} className="max-w-full">
            {label}
          </Text>
          {value ? (
            <Text variant="secondary" tone="secondary" isMono={isValueMono} className="max-w-full">
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="footnote" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface RowProps extends RowContentProps {
  readonly onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  readonly hasChevron?: boolean;
  /** A separate control or status at the end of the row. */
  readonly trailing?: ReactNode;
  readonly isDisabled?: boolean;
}

export function Row({
  onPress,
  trailing,
  hasChevron = !trailing,
  isDisabled,
  ...content
}: RowProps): ReactElement {
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable
          aria-label={joinPhrases([content.label, content.value, content.description])}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          className={`flex-1 active:bg-fill ${ROW_CLASS}`}
        >
          <RowContent {...content} />
          {hasChevron && <Icon name="chevron-right" size={18} tone="secondary" />}
        </Touchable>
      ) : (
        <View className={`flex-1 ${ROW_CLASS}`}>
          <RowContent {...content} />
        </View>
      )}
      {trailing ? <View className="-ml-2 mr-2 min-w-10 items-center">{trailing}</View> : null}
    </View>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'label' | 'description' | 'icon'> {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
  readonly isDisabled?: boolean;
}

/** The whole row is the switch, so that it has one label and a full-size touch target. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps): ReactElement {
  const trackClass = isOn ? 'items-end border-accent bg-accent' : 'border-border-strong bg-fill';
  const thumbClass = isOn
    ? 'mr-0.5 h-[22px] w-[22px] bg-on-accent'
    : 'ml-1 h-4 w-4 bg-border-strong';
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      aria-checked={isOn}
      accessibilityHint={content.description}
      isDisabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
      className={`active:bg-fill ${ROW_CLASS}`}
    >
      <RowContent {...content} />
      <View className={`h-[30px] w-[50px] justify-center rounded-full border-2 ${trackClass}`}>
        <View className={`rounded-full ${thumbClass}`} />
      </View>
    </Touchable>
  );
}
