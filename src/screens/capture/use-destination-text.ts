import { useVaultIndex } from '../../hooks/use-vault-index';

export function useDestinationText(folderId: string | null): string {
  const name = useVaultIndex(
    ({ folders, properties }) => folders.find(({ id }) => id === folderId)?.name ?? properties.name,
  );
  return `Saves to ${name}`;
}
