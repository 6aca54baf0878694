import type { ReactElement } from 'react';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useIsGuestView } from '../../hooks/session/use-guest-view';
import { formatBytes } from '../../messages/format';
import { isolateName } from '../../messages/format-name';
import type { Item } from '../../lib/vault';
import { getErrorMessage } from '../../messages/error-message';
import { t } from '../../messages/translate';
import { MediaProcessingError } from '../../services/media/media-error';
import type { ButtonProps } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { KIND_ICONS } from '../items/item-kinds';

interface UnavailableItemProps {
  readonly item: Item;
  /** Why the content could not be opened. Null if it is intact but its format is unsupported. */
  readonly error: unknown;
  /** Replaces the title for an unsupported format. */
  readonly title?: string;
  readonly onExport?: () => void;
  readonly onOpenExternally?: () => void;
}

export function UnavailableItem(props: UnavailableItemProps): ReactElement {
  const {
    item,
    error,
    title = t('items.unavailable.unsupportedFormat'),
    onExport,
    onOpenExternally,
  } = props;
  const navigation = useVaultNavigation();
  const isGuest = useIsGuestView();
  const text = {
    title: error === null ? title : getErrorMessage(error),
    message: `${isolateName(item.name)}\n${formatBytes(item.sizeBytes)}`,
  };
  const isReadable = error === null || error instanceof MediaProcessingError;
  const actions: ButtonProps[] = [];
  if (onOpenExternally) {
    actions.push({ label: t('common.openWith'), icon: 'external-link', onPress: onOpenExternally });
  }
  if (onExport)
    actions.push({ label: t('items.unavailable.exportCopy'), icon: 'share-2', onPress: onExport });
  return isReadable ? (
    <EmptyState {...text} icon={KIND_ICONS[item.kind]} actions={actions} />
  ) : (
    <EmptyState
      {...text}
      icon="alert-triangle"
      actions={
        isGuest
          ? []
          : [{ label: t('common.checkVault'), onPress: () => navigation.navigate('CheckVault') }]
      }
    />
  );
}
