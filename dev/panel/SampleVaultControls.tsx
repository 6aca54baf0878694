import { type ReactNode, useState } from 'react';
import type { DeviceControls } from '../device/device-controls';
import { SAMPLE_PASSWORD } from '../sample-vault/sample-password';
import { ControlGroup } from './ControlGroup';

export function SampleVaultControls({
  controls,
}: {
  readonly controls: DeviceControls;
}): ReactNode {
  const [progress, setProgress] = useState<number | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function loadSampleVault(): Promise<void> {
    const isDriveEmpty = (await controls.listFiles('driveA')).length === 0;
    if (!isDriveEmpty && !confirm('Replace everything on USB drive A?')) return;
    setErrorText(null);
    setProgress(0);
    try {
      await controls.loadSampleVault(setProgress);
      controls.restartApp();
    } catch (error) {
      setErrorText(String(error));
    } finally {
      setProgress(null);
    }
  }

  return (
    <ControlGroup title="Sample vault">
      <button
        className="primary"
        disabled={progress !== null}
        onClick={() => void loadSampleVault()}
      >
        Load the sample vault
      </button>
      <p>
        Password: <code>{SAMPLE_PASSWORD}</code>
      </p>
      {progress !== null && <progress aria-label="Generating the sample vault" value={progress} />}
      {errorText && (
        <p role="alert" className="destructive">
          {errorText}
        </p>
      )}
    </ControlGroup>
  );
}
