import { useRef, type ReactElement, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { getNewPasswordError } from '../../lib/vault';
import { describeNewPasswordError } from '../../messages/vault-messages';
import { t } from '../../messages/translate';
import { PasswordField } from './PasswordField';
import { StrengthMeter } from './StrengthMeter';

interface NewPassword {
  readonly password: string;
  readonly confirmation: string;
}

export const EMPTY_NEW_PASSWORD: NewPassword = { password: '', confirmation: '' };

function getFieldErrors({ password, confirmation }: NewPassword): Partial<NewPassword> | null {
  const errorCode = getNewPasswordError(password);
  if (errorCode) return { password: describeNewPasswordError(errorCode) };
  if (password.normalize('NFC') !== confirmation.normalize('NFC')) {
    return { confirmation: t('controls.password.mismatch') };
  }
  return null;
}

export function isNewPasswordValid(value: NewPassword): boolean {
  return getFieldErrors(value) === null;
}

interface NewPasswordFieldsProps {
  readonly ref: Ref<TextInput>;
  /** Whether the vault already has a password. */
  readonly isReplacement?: boolean;
  readonly value: NewPassword;
  /** Receives an updater, because both fields clear themselves before the next render. */
  readonly onChange: (updateValue: (value: NewPassword) => NewPassword) => void;
  readonly areErrorsShown: boolean;
  readonly onSubmit?: () => void;
}

/** A password with its strength meter and confirmation. */
export function NewPasswordFields({
  ref,
  isReplacement,
  value,
  onChange,
  areErrorsShown,
  onSubmit,
}: NewPasswordFieldsProps): ReactElement {
  const confirmationRef = useRef<TextInput>(null);
  const errors = areErrorsShown ? getFieldErrors(value) : null;
  return (
    <>
      <View className="gap-2">
        <PasswordField
          ref={ref}
          label={t(isReplacement ? 'controls.password.replacement' : 'common.password')}
          value={value.password}
          isInvalid={Boolean(errors?.password)}
          onChangeText={(password) => onChange((current) => ({ ...current, password }))}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => confirmationRef.current?.focus()}
        />
        <StrengthMeter password={value.password} errorMessage={errors?.password} />
      </View>
      <PasswordField
        ref={confirmationRef}
        label={t(
          isReplacement
            ? 'controls.password.replacementConfirmation'
            : 'controls.password.confirmation',
        )}
        value={value.confirmation}
        errorMessage={errors?.confirmation}
        onChangeText={(confirmation) => onChange((current) => ({ ...current, confirmation }))}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
