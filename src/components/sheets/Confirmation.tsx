import type { ReactElement } from 'react';
import type { IconName } from '../primitives/Icon';
import { ActionList, type SheetAction } from './ActionList';
import { t } from '../../messages/translate';

export interface ConfirmationOptions {
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly icon?: IconName;
  readonly isDestructive?: boolean;
}

interface ConfirmationProps extends ConfirmationOptions {
  readonly onClose: (isConfirmed: boolean) => void;
}

export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive = false,
  icon = isDestructive ? 'trash-2' : 'check',
  onClose,
}: ConfirmationProps): ReactElement {
  const cancel: SheetAction = { label: cancelLabel, icon: 'x', onPress: () => onClose(false) };
  const confirm = { label: confirmLabel, icon, isDestructive, onPress: () => onClose(true) };
  return (
    <ActionList message={message} actions={isDestructive ? [cancel, confirm] : [confirm, cancel]} />
  );
}
