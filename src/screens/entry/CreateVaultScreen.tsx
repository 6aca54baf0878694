import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Checkbox } from '../../components/controls/Checkbox';
import { FieldError } from '../../components/forms/FieldError';
import {
  EMPTY_NEW_PASSWORD,
  isNewPasswordValid,
  NewPasswordFields,
} from '../../components/forms/NewPasswordFields';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { TextField } from '../../components/forms/TextField';
import { usePlatform } from '../../hooks/app/use-platform';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { formatSourceName, getVaultNameError } from '../../messages/session-messages';
import { t } from '../../messages/translate';
import type { VaultSource } from '../../services/session/vault-source';
import { DriveTestNotice } from '../drive-test/DriveTestNotice';
import { DriveTestScreen } from '../drive-test/DriveTestScreen';
import { useDriveTest } from '../drive-test/use-drive-test';

export function CreateVaultScreen({ source }: { readonly source: VaultSource }): ReactElement {
  const { volumeMonitor } = usePlatform();
  const controller = useSessionController();
  const nameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const [nameText, setNameText] = useState('');
  const [newPassword, setNewPassword] = useState(EMPTY_NEW_PASSWORD);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const { isRunning, errorMessage, runAction, clearError } = useAsyncAction();
  const driveTest = useDriveTest(source);
  const [isDriveTestShown, setIsDriveTestShown] = useState(false);
  const nameError = getVaultNameError(nameText);
  const sourceName = formatSourceName(volumeMonitor, source);

  // "Drive removed" is no longer true once the drive is back.
  const handleMount = useEffectEvent(() => clearError());
  useEffect(
    () => volumeMonitor.subscribe(({ type }) => type === 'mounted' && handleMount()),
    [volumeMonitor],
  );

  function goBack(): void {
    if (!isRunning) controller.showLocationPicker();
  }
  useBackButton(isDriveTestShown ? null : goBack);

  function submitForm(): void {
    setAreErrorsShown(true);
    // On a small screen, this field's error is out of view.
    if (nameError) nameRef.current?.focus();
    if (nameError || !isNewPasswordValid(newPassword) || !isAcknowledged) return;
    Keyboard.dismiss();
    const { password } = newPassword;
    runAction(() => controller.openVault(source, { method: 'create', name: nameText, password }));
  }

  if (isDriveTestShown) {
    const closeTest = (): void => setIsDriveTestShown(false);
    return <DriveTestScreen driveName={sourceName} test={driveTest} onClose={closeTest} />;
  }
  return (
    <Screen title={t('entry.create.title')} subtitle={sourceName} layout="form" onBack={goBack}>
      {source.location?.kind === 'phone' && (
        <Notice icon="smartphone" message={t('entry.choice.phoneStorageWarning')} />
      )}
      <DriveTestNotice test={driveTest} onOpen={() => setIsDriveTestShown(!isRunning)} />
      <TextField
        ref={nameRef}
        label={t('entry.create.nameLabel')}
        value={nameText}
        errorMessage={areErrorsShown ? nameError : null}
        onChangeText={setNameText}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <NewPasswordFields
        ref={passwordRef}
        value={newPassword}
        onChange={setNewPassword}
        areErrorsShown={areErrorsShown}
      />
      <View className="gap-1">
        <Checkbox
          label={t('entry.create.acknowledgement')}
          isChecked={isAcknowledged}
          onChange={setIsAcknowledged}
        />
        {areErrorsShown && !isAcknowledged && (
          <FieldError message={t('entry.create.acknowledgementMissing')} />
        )}
      </View>
      {errorMessage ? <Notice variant="danger" message={errorMessage} /> : null}
      <Button label={t('entry.create.title')} isBusy={isRunning} onPress={submitForm} />
    </Screen>
  );
}
