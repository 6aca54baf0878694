import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { PasswordField } from '../../components/forms/PasswordField';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/primitives/Text';
import { useStore } from '../../hooks/app/use-store';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import {
  describeDeletion,
  describeUnprotectedItems,
  formatLocationName,
  formatSourceName,
  isDeletionConfirmed,
} from '../../messages/session-messages';
import { t } from '../../messages/translate';
import { getUnprotectedCountStore } from '../../services/backup/backup-coverage';
import { getOperationStore } from '../../services/operations/resumable-operations';

function BackupNotice(): ReactElement | null {
  const unprotectedCount = useStore(getUnprotectedCountStore(useSession()));
  const isEmpty = useVaultIndex(({ items }) => items.every(({ deletedAt }) => deletedAt !== null));
  if (useLoadState() === 'loading' || (isEmpty && unprotectedCount === 0)) return null;
  return (
    <Notice
      variant={unprotectedCount === 0 ? 'info' : 'danger'}
      message={describeUnprotectedItems(unprotectedCount)}
    />
  );
}

/** Why a deletion could now lose more than the screen says. Null if it could not. */
function useBlockingMessage(isMoved: boolean): string | null {
  const isLoading = useLoadState() === 'loading';
  const operations = useStore(getOperationStore(useSession()));
  const itemCount = useVaultIndex(({ items }) => items.length);
  const [initialItemCount] = useState(itemCount);
  if (isLoading) return t('settings.deletion.checking');
  if (operations.some(({ status }) => status === 'running')) {
    return t('settings.deletion.taskRunning');
  }
  return isMoved && itemCount > initialItemCount ? t('settings.deletion.itemsAdded') : null;
}

export function DeleteVaultScreen({
  navigation,
  route,
}: VaultScreenProps<'DeleteVault'>): ReactElement {
  const nextLocation = route.params?.nextLocation;
  const session = useSession();
  const { volumeMonitor } = session.platform;
  const controller = useSessionController();
  const vaultName = useVaultIndex(({ properties }) => properties.name);
  const blockingMessage = useBlockingMessage(nextLocation !== undefined);
  const confirmationRef = useRef<TextInput>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const [password, setPassword] = useState('');
  const [passwordError, setPasswordError] = useState<string | null>(null);
  const [confirmation, setConfirmation] = useState('');
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const { isRunning, errorMessage, runAction } = useAsyncAction();
  const isConfirmed = isDeletionConfirmed(confirmation);
  const word = t('settings.deletion.confirmationWord');

  // Back while the password is being verified cancels the deletion.
  useEffect(
    () => navigation.addListener('beforeRemove', () => abortControllerRef.current?.abort()),
    [navigation],
  );

  function submitForm(): void {
    setAreErrorsShown(true);
    setPasswordError(password === '' ? t('entry.unlock.passwordMissing') : null);
    if (password === '' || !isConfirmed) return;
    Keyboard.dismiss();
    runAction(async () => {
      abortControllerRef.current = new AbortController();
      const request = { password, nextLocation, signal: abortControllerRef.current.signal };
      if (!(await controller.deleteVault(session, request)))
        setPasswordError(t('settings.password.wrong'));
    });
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      subtitle={formatSourceName(volumeMonitor, session.source)}
      layout="form"
    >
      <Text>{describeDeletion(vaultName)}</Text>
      <BackupNotice />
      {nextLocation && (
        <Notice
          icon="hard-drive"
          message={t('settings.deletion.nextCopy', {
            location: formatLocationName(volumeMonitor, nextLocation),
          })}
        />
      )}
      <PasswordField
        label={t('common.password')}
        value={password}
        errorMessage={passwordError}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => confirmationRef.current?.focus()}
        onChangeText={(text) => {
          setPassword(text);
          setPasswordError(null);
        }}
      />
      <TextField
        ref={confirmationRef}
        label={t('settings.deletion.confirmationLabel', { word })}
        value={confirmation}
        errorMessage={
          areErrorsShown && !isConfirmed
            ? t('settings.deletion.confirmationMissing', { word })
            : null
        }
        autoCapitalize="characters"
        onChangeText={setConfirmation}
      />
      {blockingMessage ? <Notice icon="clock" message={blockingMessage} /> : null}
      {errorMessage ? <Notice variant="danger" message={errorMessage} /> : null}
      <Button
        variant="danger"
        label={t('settings.deletion.submit')}
        isDisabled={blockingMessage !== null}
        isBusy={isRunning}
        onPress={submitForm}
      />
    </Screen>
  );
}
