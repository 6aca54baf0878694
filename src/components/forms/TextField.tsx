import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { PrivateTextInput, type PrivateTextInputProps } from './PrivateTextInput';
import { Text } from '../primitives/Text';

export interface TextFieldProps extends Omit<PrivateTextInputProps, 'onFocus' | 'onBlur'> {
  readonly label: string;
  readonly errorMessage?: string | null;
  /** For a field whose error is shown by another component. */
  readonly isInvalid?: boolean;
  /** A control inside the field, after the text. */
  readonly accessory?: ReactNode;
}

export function TextField({
  label,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  accessory,
  className = '',
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const focusClass = isFocused ? 'border-text-primary' : 'border-border';
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text aria-hidden variant="footnote" isBold>
        {label}
      </Text>
      <View
        className={`flex-row items-center rounded-control border bg-surface ${isInvalid ? 'border-danger' : focusClass}`}
      >
        <PrivateTextInput
          {...inputProps}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="flex-1 px-3 py-2"
        />
        {accessory}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
