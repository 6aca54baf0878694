import { getWrongPasswordMessage } from '../../messages/session-messages';
import { t } from '../../messages/translate';
import type { SessionFlowHost } from './flow-host';

/** Resolves to the vault's password, or to null if the user cancels. */
export function promptBackupPassword(
  { session, sheets }: SessionFlowHost,
  title: string,
  message: string,
): Promise<string | null> {
  return sheets.promptText({
    title,
    message,
    label: t('common.password'),
    submitLabel: t('backup.actions.start'),
    isPassword: true,
    validate: async (text) =>
      (await session.vault.verifyPassword(text)) ? null : getWrongPasswordMessage(),
  });
}
