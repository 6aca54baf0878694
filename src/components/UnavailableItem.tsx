import type { ReactElement } from 'react';
import { formatBytes } from '../lib/text/format';
import type { Item } from '../lib/vault/entities';
import { getErrorMessage, UserFacingError } from '../services/error-message';
import { EmptyState } from './EmptyState';
import { KIND_ICONS } from './items/item-kinds';

interface UnavailableItemProps {
  readonly item: Item;
  /** Why the content could not be opened. Null if it is intact but its format is unsupported. */
  readonly error: unknown;
  readonly onExport?: () => void;
}

export function UnavailableItem({ item, error, onExport }: UnavailableItemProps): ReactElement {
  const isReadable = error === null || error instanceof UserFacingError;
  return (
    <EmptyState
      icon={isReadable ? KIND_ICONS[item.kind] : 'alert-triangle'}
      title={error === null ? 'This format cannot be shown' : getErrorMessage(error)}
      message={`${item.name}\n${formatBytes(item.sizeBytes)}`}
      actions={
        isReadable && onExport
          ? [{ label: 'Export to another app', icon: 'share', onPress: onExport }]
          : []
      }
    />
  );
}
