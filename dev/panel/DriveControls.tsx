import type { ReactNode } from 'react';
import type { DriveState } from '../device/device-state';
import { ControlGroup } from './ControlGroup';
import { Toggle } from './Toggle';

const SLOW_LATENCY_MS = 150;

interface DriveControlsProps {
  readonly label: string;
  readonly drive: DriveState;
  readonly onChange: (patch: Partial<DriveState>) => void;
}

export function DriveControls({ label, drive, onChange }: DriveControlsProps): ReactNode {
  return (
    <ControlGroup title={label}>
      <Toggle
        label="Plugged in"
        isOn={drive.isPlugged}
        onChange={(isPlugged) => onChange({ isPlugged })}
      />
      <Toggle
        label="Read-only"
        isOn={drive.isReadOnly}
        onChange={(isReadOnly) => onChange({ isReadOnly })}
      />
      <Toggle
        label="Full"
        isOn={drive.freeBytes !== null}
        onChange={(isFull) => onChange({ freeBytes: isFull ? 0 : null })}
      />
      <Toggle
        label="Slow"
        isOn={drive.latencyMs > 0}
        onChange={(isSlow) => onChange({ latencyMs: isSlow ? SLOW_LATENCY_MS : 0 })}
      />
      <button disabled={!drive.isGranted} onClick={() => onChange({ isGranted: false })}>
        Revoke access
      </button>
    </ControlGroup>
  );
}
