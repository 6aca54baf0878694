import type { ReactElement } from 'react';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useIsGuestView } from '../../hooks/session/use-guest-view';
import { formatBytes } from '../../lib/text/format';
import { isolateName } from '../../lib/text/format-name';
import type { Item } from '../../lib/vault';
import { getErrorMessage } from '../../messages/error-message';
import { MediaProcessingError } from '../../services/media/media-error';
import { EmptyState } from '../feedback/EmptyState';
import { KIND_ICONS } from '../items/item-kinds';

interface UnavailableItemProps {
  readonly item: Item;
  /** Why the content could not be opened. Null if it is intact but its format is unsupported. */
  readonly error: unknown;
  readonly onExport?: () => void;
}

export function UnavailableItem({ item, error, onExport }: UnavailableItemProps): ReactElement {
  const navigation = useVaultNavigation();
  const isGuest = useIsGuestView();
  const text = {
    title: error === null ? 'This format cannot be shown' : getErrorMessage(error),
    message: `${isolateName(item.name)}\n${formatBytes(item.sizeBytes)}`,
  };
  const isReadable = error === null || error instanceof MediaProcessingError;
  return isReadable ? (
    <EmptyState
      {...text}
      icon={KIND_ICONS[item.kind]}
      actions={onExport && [{ label: 'Export a copy', icon: 'share-2', onPress: onExport }]}
    />
  ) : (
    <EmptyState
      {...text}
      icon="alert-triangle"
      actions={
        isGuest ? [] : [{ label: 'Check vault', onPress: () => navigation.navigate('CheckVault') }]
      }
    />
  );
}
