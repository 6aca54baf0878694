import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';

export const WRONG_PASSWORD_MESSAGE = 'Wrong password.';

/** Returns a function that asks for the vault's password, and resolves to whether it was given. */
export function useConfirmPassword(): (title: string, message: string) => Promise<boolean> {
  const { vault } = useSession();
  const { promptText } = useSheets();
  return async (title, message) => {
    const password = await promptText({
      title,
      message,
      label: 'Password',
      submitLabel: 'Confirm',
      isPassword: true,
      validate: async (text) =>
        (await vault.verifyPassword(text)) ? null : WRONG_PASSWORD_MESSAGE,
    });
    return password !== null;
  };
}
