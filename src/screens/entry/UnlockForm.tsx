import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAsyncAction } from '../../hooks/use-async-action';
import { usePlatform } from '../../hooks/use-platform';
import { useSessionController } from '../../hooks/use-session-controller';
import { useStore } from '../../hooks/use-store';
import { useThemeColors } from '../../hooks/use-theme-colors';
import { formatCount } from '../../lib/text/format';
import { isolateName } from '../../lib/text/format-name';
import { UserFacingError } from '../../services/error-message';
import { FINGERPRINT_INVALIDATED_MESSAGE } from '../../services/session/fingerprint-unlock';
import type { LockedStatus } from '../../services/session/session-controller';
import type { ReadyStatus } from '../../services/session/source-status';
import type { VaultSource } from '../../services/session/vault-source';

const WARNING_ATTEMPT_COUNT = 3;
const BACKUP_FILE_MESSAGE =
  'A backup file opens view-only, with the password that you used when you made it.';

function AttemptCounter({ status }: { readonly status: ReadyStatus }): ReactElement | null {
  const { failedAttempts, eraseThreshold, isReadOnly } = status;
  if (eraseThreshold === null) return null;
  // An interrupted attempt is counted but never erases, so the count can reach the threshold.
  const remainingCount = Math.max(1, eraseThreshold - failedAttempts);
  const remainingText = formatCount(remainingCount, 'attempt remains', 'attempts remain');
  return (
    <>
      {!isReadOnly && remainingCount <= WARNING_ATTEMPT_COUNT && (
        <Notice variant="danger" message={`${remainingText} before this vault is erased.`} />
      )}
      <Text variant="footnote" tone="secondary" isMono className="text-center">
        {`Failed attempts: ${failedAttempts}${isReadOnly ? '' : ` of ${eraseThreshold}`}`}
      </Text>
    </>
  );
}

interface UnlockFormProps {
  readonly source: VaultSource;
  /** Null while the header is being read; the password can be typed meanwhile. */
  readonly status: Extract<LockedStatus, { state: 'ready' }> | null;
}

export function UnlockForm({ source, status }: UnlockFormProps): ReactElement {
  const { appLifecycle } = usePlatform();
  const controller = useSessionController();
  const isLocking = useStore(controller.mountedSession) !== null;
  const colors = useThemeColors();
  const [password, setPassword] = useState('');
  const { isRunning, errorMessage, runAction, clearError } = useAsyncAction();

  // A password left in the field would let the next person who holds the phone unlock.
  useEffect(
    () => appLifecycle.subscribe((event) => event === 'foreground' || setPassword('')),
    [appLifecycle],
  );

  function submitPassword(): void {
    runAction(async () => {
      if (password === '') throw new UserFacingError('Enter your password.');
      await controller
        .openVault(source, { method: 'password', password })
        .finally(() => setPassword(''));
    });
  }

  return (
    <View className="gap-3">
      {status?.isReadOnly && (
        <Notice
          icon="eye"
          message={
            source.location
              ? `${isolateName(source.label)} is read-only. The vault opens view-only.`
              : BACKUP_FILE_MESSAGE
          }
        />
      )}
      {status?.fingerprint === 'invalidated' && (
        <Notice message={FINGERPRINT_INVALIDATED_MESSAGE} />
      )}
      <PasswordField
        label="Password"
        value={password}
        errorMessage={errorMessage}
        enterKeyHint="go"
        onSubmitEditing={submitPassword}
        onChangeText={(text) => {
          setPassword(text);
          clearError();
        }}
      />
      {status && <AttemptCounter status={status} />}
      <Button label="Unlock" isBusy={isRunning} onPress={submitPassword} />
      {isRunning && isLocking && <Notice message="Saving your last changes first." />}
      {status?.fingerprint === 'enabled' && (
        <View className="mt-4 items-center gap-2">
          <Touchable
            aria-label="Unlock with fingerprint"
            isDisabled={isRunning}
            onPress={() => runAction(() => controller.openVault(source, { method: 'fingerprint' }))}
            className="h-24 w-24 items-center justify-center rounded-card border-2 border-text-primary bg-surface"
            style={{ boxShadow: `0 0 24px 6px ${colors.accentTint}` }}
          >
            {/* Feather has no fingerprint glyph. */}
            <MaterialIcons aria-hidden name="fingerprint" size={52} color={colors.textPrimary} />
          </Touchable>
          <Text aria-hidden variant="footnote" tone="secondary">
            Use fingerprint
          </Text>
        </View>
      )}
    </View>
  );
}
