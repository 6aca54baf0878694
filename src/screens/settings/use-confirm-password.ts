import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { t } from '../../messages/translate';

/** Returns a function that asks for the vault's password, and resolves to whether it was given. */
export function useConfirmPassword(): (title: string, message: string) => Promise<boolean> {
  const { vault } = useSession();
  const { promptText } = useSheets();
  return async (title, message) => {
    const password = await promptText({
      title,
      message,
      label: t('common.password'),
      submitLabel: t('settings.password.confirm'),
      isPassword: true,
      validate: async (text) =>
        (await vault.verifyPassword(text)) ? null : t('settings.password.wrong'),
    });
    return password !== null;
  };
}
