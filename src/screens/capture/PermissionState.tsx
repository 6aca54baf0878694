import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import type { Permission } from './use-permission';

const EXPLANATIONS = {
  camera: {
    icon: 'camera-off',
    title: 'Camera access is off',
    message:
      'Keepstick needs the camera to take photos and videos. They go straight into your vault, never to the phone’s gallery.',
  },
  microphone: {
    icon: 'mic-off',
    title: 'Microphone access is off',
    message:
      'Keepstick needs the microphone to record sound. Recordings are kept only in your vault.',
  },
} as const;

/** Shown in place of the camera or the recorder until `permission` is granted. */
export function PermissionState({ permission }: { readonly permission: Permission }): ReactElement {
  const { name, isGranted, openSettings } = permission;
  if (isGranted === null) return <LoadingState label={`Waiting for ${name} access`} />;
  return (
    <EmptyState
      {...EXPLANATIONS[name]}
      actions={[{ label: 'Open Settings', onPress: openSettings }]}
    />
  );
}
