import type { ReactNode } from 'react';
import { chooseFiles } from '../device/choose-files';
import type { DeviceControls } from '../device/device-controls';
import { type DeviceState, DRIVE_IDS, VOLUME_LABELS } from '../device/device-state';
import { ControlGroup } from './ControlGroup';
import { DriveControls } from './DriveControls';
import { SampleVaultControls } from './SampleVaultControls';
import { Toggle } from './Toggle';

const PERMISSIONS = [
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
  ['mediaLocation', 'Photo locations'],
] as const;

interface ControlPanelProps {
  readonly controls: DeviceControls;
  readonly state: DeviceState;
}

export function ControlPanel({ controls, state }: ControlPanelProps): ReactNode {
  function confirmReset(): void {
    if (confirm('Erase the simulated phone and both drives?')) void controls.resetDevice();
  }

  return (
    <>
      <header>
        <h1>Simulated phone</h1>
        <p>Its drives and settings are stored in this browser.</p>
      </header>
      <SampleVaultControls controls={controls} />
      {DRIVE_IDS.map((driveId) => (
        <DriveControls
          key={driveId}
          label={VOLUME_LABELS[driveId]}
          drive={state.drives[driveId]}
          onChange={(patch) => controls.updateDrive(driveId, patch)}
        />
      ))}
      <ControlGroup title="Permissions">
        {PERMISSIONS.map(([name, label]) => (
          <Toggle
            key={name}
            label={label}
            isOn={!state.deniedPermissions.includes(name)}
            onChange={(isAllowed) => controls.setPermissionDenied(name, !isAllowed)}
          />
        ))}
      </ControlGroup>
      <ControlGroup title="Phone">
        <Toggle
          label="App in background"
          isOn={state.isInBackground}
          onChange={(isInBackground) => controls.updateDevice({ isInBackground })}
        />
        <Toggle
          label="Screen off"
          isOn={state.isScreenOff}
          onChange={(isScreenOff) => controls.updateDevice({ isScreenOff })}
        />
        <Toggle
          label="Files come from a cloud app"
          isOn={state.isSourceInCloud}
          onChange={(isSourceInCloud) => controls.updateDevice({ isSourceInCloud })}
        />
        <Toggle
          label="Unreadable drive attached"
          isOn={state.hasUnmountableDrive}
          onChange={(hasUnmountableDrive) => controls.updateDevice({ hasUnmountableDrive })}
        />
        <button onClick={() => void chooseFiles('files').then(controls.shareFiles)}>
          Share files to the app
        </button>
        <button onClick={controls.enrolFingerprint}>
          Enrol a fingerprint ({state.fingerprintCount} enrolled)
        </button>
        <button onClick={controls.restartApp}>Restart the app</button>
        <button className="destructive" onClick={confirmReset}>
          Reset everything
        </button>
      </ControlGroup>
    </>
  );
}
