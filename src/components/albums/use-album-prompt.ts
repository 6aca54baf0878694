import { useSession } from '../../hooks/session/use-session';
import type { Album } from '../../lib/vault';
import { createAlbum } from '../../services/catalog/album-operations';
import { useSheets } from '../sheets/use-sheets';
import { t } from '../../messages/translate';

/** The function asks for a name and creates an empty album. It resolves to null if cancelled. */
export function useAlbumPrompt(): () => Promise<Album | null> {
  const { vault } = useSession();
  const { promptText } = useSheets();
  return async () => {
    let album: Album | null = null;
    await promptText({
      title: t('albums.list.newAlbum'),
      label: t('albums.form.nameLabel'),
      submitLabel: t('albums.form.create'),
      onSubmit: async (text) => {
        album = await createAlbum(vault, text);
      },
    });
    return album;
  };
}
