import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { isolateName } from '../../messages/format-name';
import { t } from '../../messages/translate';

export function useDestinationText(folderId: string | null): string {
  const name = useVaultIndex(
    ({ folders, properties }) => folders.find(({ id }) => id === folderId)?.name ?? properties.name,
  );
  return t('capture.destination', { name: isolateName(name) });
}
