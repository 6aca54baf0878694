import type { ReactNode } from 'react';
import { VOLUME_LABELS, type VolumeId } from '../device/device-state';
import { SystemDialog } from './SystemDialog';

export type DirectoryChoice = { readonly volumeId: VolumeId; readonly path: string } | 'computer';

interface DirectoryPromptProps {
  readonly volumeIds: readonly VolumeId[];
  readonly initialVolumeId: string | null;
  readonly onResult: (choice: DirectoryChoice | null) => void;
}

export function DirectoryPrompt(props: DirectoryPromptProps): ReactNode {
  const { volumeIds, initialVolumeId, onResult } = props;
  const checkedId = volumeIds.find((volumeId) => volumeId === initialVolumeId) ?? volumeIds[0];
  return (
    <SystemDialog
      title="Allow access to a folder"
      confirmLabel="Use this folder"
      onConfirm={(form) =>
        onResult({ volumeId: form.get('volumeId') as VolumeId, path: form.get('path') as string })
      }
      onCancel={() => onResult(null)}
    >
      {volumeIds.map((volumeId) => (
        <label key={volumeId}>
          <input
            type="radio"
            name="volumeId"
            value={volumeId}
            defaultChecked={volumeId === checkedId}
          />
          {VOLUME_LABELS[volumeId]}
        </label>
      ))}
      <label>
        Subfolder
        <input type="text" name="path" placeholder="Optional" autoComplete="off" />
      </label>
      {'showDirectoryPicker' in window && (
        <button type="button" onClick={() => onResult('computer')}>
          Use a folder on this computer
        </button>
      )}
    </SystemDialog>
  );
}
