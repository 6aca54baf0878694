import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useReportInteraction } from '../../hooks/session/use-report-interaction';
import { useThemeColors } from '../../hooks/layout/use-theme-colors';
import { MAX_FONT_SCALES } from '../primitives/Text';

export interface PrivateTextInputProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
}

/** An undecorated input that keeps its text from keyboard suggestions and autofill services. */
export function PrivateTextInput({
  className = '',
  onChangeText,
  ...inputProps
}: PrivateTextInputProps): ReactElement {
  const colors = useThemeColors();
  const reportInteraction = useReportInteraction();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      selectionColor={colors.accentTint}
      selectionHandleColor={colors.accent}
      {...inputProps}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      disableFullscreenUI
      onChangeText={(text) => {
        // Touches on the keyboard never reach the app's window.
        reportInteraction();
        onChangeText?.(text);
      }}
      className={`min-h-11 min-w-0 text-body text-text-primary web:outline-none ${className}`}
    />
  );
}
