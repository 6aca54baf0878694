import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { Button } from '../../components/controls/Button';
import {
  EMPTY_NEW_PASSWORD,
  isNewPasswordValid,
  NewPasswordFields,
} from '../../components/forms/NewPasswordFields';
import { Notice } from '../../components/feedback/Notice';
import { PasswordField } from '../../components/forms/PasswordField';
import { Screen } from '../../components/layout/Screen';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useToast } from '../../hooks/feedback/use-toast';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { getKdfLimits } from '../../lib/vault';
import { getErrorMessage, UserFacingError } from '../../messages/error-message';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
import { changePassword } from '../../services/session/change-password';

export function ChangePasswordScreen({
  navigation,
}: VaultScreenProps<'ChangePassword'>): ReactElement {
  const { device } = usePlatform();
  const session = useSession();
  const controller = useSessionController();
  const { showToast, showError } = useToast();
  const newPasswordRef = useRef<TextInput>(null);
  const [currentPassword, setCurrentPassword] = useState('');
  const [currentPasswordError, setCurrentPasswordError] = useState<string | null>(null);
  const [newPassword, setNewPassword] = useState(EMPTY_NEW_PASSWORD);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const { isRunning, errorMessage, runAction } = useAsyncAction();

  /** After Back, the form is no longer there to show the reason. */
  function reportFailure(reason: string): void {
    if (navigation.isFocused()) return;
    showError(new UserFacingError(joinSentences([t('settings.password.notChanged'), reason])));
  }

  function submitForm(): void {
    setAreErrorsShown(true);
    setCurrentPasswordError(currentPassword === '' ? t('settings.password.currentMissing') : null);
    if (currentPassword === '' || !isNewPasswordValid(newPassword)) return;
    Keyboard.dismiss();
    runAction(async () => {
      const isChanged = await changePassword(session, controller, {
        currentPassword,
        newPassword: newPassword.password,
        kdfLimits: getKdfLimits(device.isLowRam()),
      }).catch((error: unknown) => {
        reportFailure(getErrorMessage(error));
        throw error;
      });
      if (!isChanged) {
        reportFailure(t('settings.password.wrong'));
        return setCurrentPasswordError(t('settings.password.wrong'));
      }
      showToast(t('settings.password.changed'));
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return (
    <Screen title={t('settings.password.change')} layout="form">
      <PasswordField
        label={t('settings.password.current')}
        value={currentPassword}
        errorMessage={currentPasswordError}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
        onChangeText={(text) => {
          setCurrentPassword(text);
          setCurrentPasswordError(null);
        }}
      />
      <NewPasswordFields
        ref={newPasswordRef}
        isReplacement
        value={newPassword}
        onChange={setNewPassword}
        areErrorsShown={areErrorsShown}
        onSubmit={submitForm}
      />
      <Notice
        message={joinSentences([
          t('settings.password.backupsUnchanged'),
          controller.fingerprint.isEnabled(session) && t('settings.password.fingerprintEnds'),
          t('entry.welcome.lostPassword'),
        ])}
      />
      {errorMessage ? <Notice variant="danger" message={errorMessage} /> : null}
      <Button label={t('settings.password.change')} isBusy={isRunning} onPress={submitForm} />
    </Screen>
  );
}
