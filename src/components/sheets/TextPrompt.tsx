import { useState, type ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { UserFacingError } from '../../messages/error-message';
import { t } from '../../messages/translate';
import { Button } from '../controls/Button';
import { PasswordField } from '../forms/PasswordField';
import { Text } from '../primitives/Text';
import { TextField } from '../forms/TextField';

export interface TextPromptOptions extends Pick<
  TextInputProps,
  'placeholder' | 'inputMode' | 'autoCapitalize'
> {
  readonly label: string;
  readonly submitLabel: string;
  readonly message?: string;
  readonly initialValue?: string;
  readonly isPassword?: boolean;
  /** Returns the message to show beside the field, or null if `text` is acceptable. */
  readonly validate?: (text: string) => string | null | Promise<string | null>;
  /** Runs before the sheet closes. If it rejects, the error is shown and the text is kept. */
  readonly onSubmit?: (text: string) => Promise<unknown>;
}

interface TextPromptProps extends TextPromptOptions {
  readonly onClose: (text: string | null) => void;
}

export function TextPrompt(props: TextPromptProps): ReactElement {
  const { message, validate, onSubmit, onClose } = props;
  const [text, setText] = useState(props.initialValue ?? '');
  const { isRunning, errorMessage, runAction, clearError } = useAsyncAction();
  const Field = props.isPassword ? PasswordField : TextField;

  function submitText(): void {
    runAction(async () => {
      const validationMessage = await validate?.(text);
      if (validationMessage) throw new UserFacingError(validationMessage);
      await onSubmit?.(text);
      onClose(text);
    });
  }

  return (
    <View className="gap-4.5 px-6 pb-2">
      {message ? (
        <Text variant="secondary" tone="secondary">
          {message}
        </Text>
      ) : null}
      <Field
        autoFocus
        selectTextOnFocus
        className={message ? '' : 'mt-2'}
        label={props.label}
        placeholder={props.placeholder}
        inputMode={props.inputMode}
        autoCapitalize={props.autoCapitalize}
        value={text}
        errorMessage={errorMessage}
        submitBehavior="submit"
        onSubmitEditing={submitText}
        onChangeText={(nextText) => {
          setText(nextText);
          clearError();
        }}
      />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          label={t('common.cancel')}
          className="grow"
          onPress={() => onClose(null)}
        />
        <Button
          label={props.submitLabel}
          isBusy={isRunning}
          className="grow"
          onPress={submitText}
        />
      </View>
    </View>
  );
}
