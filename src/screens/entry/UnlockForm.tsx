import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { PasswordField } from '../../components/forms/PasswordField';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useStore } from '../../hooks/app/use-store';
import { useThemeColors } from '../../hooks/layout/use-theme-colors';
import { describeViewOnlyUnlock } from '../../messages/session-messages';
import { isVaultError } from '../../lib/vault';
import { UserFacingError } from '../../messages/error-message';
import { t } from '../../messages/translate';
import type { UnlockableStatus } from '../../services/session/session-phase';
import type { ReadyStatus } from '../../services/session/source-status';
import type { VaultSource } from '../../services/session/vault-source';

const WARNING_ATTEMPT_COUNT = 3;

function AttemptCounter({ status }: { readonly status: ReadyStatus }): ReactElement | null {
  const { failedAttempts, eraseThreshold, isReadOnly } = status;
  if (eraseThreshold === null) return null;
  if (isReadOnly) {
    return (
      <Text variant="footnote" tone="secondary" className="text-center">
        {t('entry.attempts.uncounted')}
      </Text>
    );
  }
  // Interrupted attempts can pass the threshold, but only the next wrong password erases.
  const shownCount = Math.min(failedAttempts, eraseThreshold - 1);
  const remainingCount = eraseThreshold - shownCount;
  return (
    <>
      {remainingCount <= WARNING_ATTEMPT_COUNT && (
        <Notice
          variant="danger"
          message={t('entry.attempts.remaining', { count: remainingCount })}
        />
      )}
      <View className="gap-1">
        <Text variant="footnote" tone="secondary" isMono className="text-center">
          {t('entry.attempts.failed', { failedCount: shownCount, threshold: eraseThreshold })}
        </Text>
        {shownCount > 0 && (
          <Text variant="footnote" tone="secondary" className="text-center">
            {t('entry.attempts.interrupted')}
          </Text>
        )}
      </View>
    </>
  );
}

function OlderPasswordHint({ status }: { readonly status: UnlockableStatus }): ReactElement | null {
  // A backup never has an erase threshold.
  if (status.isBackup === false || status.eraseThreshold !== null) return null;
  return (
    <Notice
      icon="key"
      message={t(status.isBackup ? 'entry.olderPassword.backup' : 'entry.olderPassword.unknown')}
    />
  );
}

interface UnlockFormProps {
  readonly source: VaultSource;
  /** Null while the header is being read; the password can be typed meanwhile. */
  readonly status: UnlockableStatus | null;
}

export function UnlockForm({ source, status }: UnlockFormProps): ReactElement {
  const controller = useSessionController();
  const isLocking = useStore(controller.mountedSession) !== null;
  const colors = useThemeColors();
  const [password, setPassword] = useState('');
  const [hasPasswordFailed, setHasPasswordFailed] = useState(false);
  const { isRunning, errorMessage, runAction, clearError } = useAsyncAction();

  function submitPassword(): void {
    const isUncounted = status?.isReadOnly && status.eraseThreshold !== null;
    runAction(async () => {
      if (password === '') throw new UserFacingError(t('entry.unlock.passwordMissing'));
      await controller
        .openVault(source, { method: 'password', password, isUncounted })
        .catch((error: unknown) => {
          setHasPasswordFailed(isVaultError(error, 'wrongPassword'));
          throw error;
        })
        .finally(() => setPassword(''));
    });
  }

  function submitFingerprint(): void {
    runAction(() =>
      controller.openVault(source, {
        method: 'fingerprint',
        promptTitle: t('entry.fingerprint.promptTitle'),
      }),
    );
  }

  return (
    <View className="gap-3">
      {status?.isReadOnly && <Notice icon="eye" message={describeViewOnlyUnlock(source, status)} />}
      {status?.passwordChangeOutcome && (
        <Notice icon="key" message={t(`entry.passwordChange.${status.passwordChangeOutcome}`)} />
      )}
      {status?.fingerprint === 'invalidated' && (
        <Notice message={t('entry.fingerprint.invalidated')} />
      )}
      <PasswordField
        label={t('common.password')}
        value={password}
        errorMessage={errorMessage}
        enterKeyHint="go"
        onSubmitEditing={submitPassword}
        onChangeText={(text) => {
          setPassword(text);
          clearError();
        }}
      />
      {hasPasswordFailed && status && source.location && <OlderPasswordHint status={status} />}
      {status && <AttemptCounter status={status} />}
      <Button label={t('entry.unlock.submit')} isBusy={isRunning} onPress={submitPassword} />
      {isRunning && isLocking && <Notice message={t('entry.unlock.saving')} />}
      {status?.fingerprint === 'enabled' && (
        <View className="mt-4 items-center gap-2">
          <Touchable
            aria-label={t('entry.fingerprint.buttonLabel')}
            isDisabled={isRunning}
            onPress={submitFingerprint}
            className="h-24 w-24 items-center justify-center rounded-card border-2 border-text-primary bg-surface"
            style={{ boxShadow: `0 0 24px 6px ${colors.accentTint}` }}
          >
            {/* Feather has no fingerprint glyph. */}
            <MaterialIcons aria-hidden name="fingerprint" size={52} color={colors.textPrimary} />
          </Touchable>
          <Text aria-hidden variant="footnote" tone="secondary">
            {t('entry.fingerprint.caption')}
          </Text>
        </View>
      )}
    </View>
  );
}
