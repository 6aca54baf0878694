import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { t } from '../../messages/translate';
import type { Permission } from './use-permission';

const ICONS = { camera: 'camera-off', microphone: 'mic-off' } as const;

/** Shown in place of the camera or the recorder until `permission` is granted. */
export function PermissionState({ permission }: { readonly permission: Permission }): ReactElement {
  const { name, isGranted, openSettings } = permission;
  if (isGranted === null) return <LoadingState label={t(`capture.permission.${name}.waiting`)} />;
  return (
    <EmptyState
      icon={ICONS[name]}
      title={t(`capture.permission.${name}.title`)}
      message={t(`capture.permission.${name}.message`)}
      actions={[{ label: t('capture.permission.openSettings'), onPress: openSettings }]}
    />
  );
}
