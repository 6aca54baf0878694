import { type ReactNode, useCallback, useState, useSyncExternalStore } from 'react';
import type { DeviceControls } from '../device/device-controls';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import './workbench.css';

/** The app in a phone-sized frame, beside the controls of the simulated phone. */
export function Workbench(): ReactNode {
  const [controls, setControls] = useState<DeviceControls>();
  const subscribe = useCallback(
    (listener: () => void) => controls?.subscribeToDevice(listener) ?? (() => undefined),
    [controls],
  );
  const state = useSyncExternalStore(subscribe, () => controls?.getDeviceState());

  return (
    <main className="workbench" data-orientation={state?.lockedOrientation}>
      <PhoneFrame onAppStart={setControls}>
        {(state?.isInBackground || state?.isScreenOff) && (
          <button
            className="phone-cover"
            onClick={() => controls?.updateDevice({ isInBackground: false, isScreenOff: false })}
          >
            {state.isScreenOff ? 'Turn the screen on' : 'Return to Keepstick'}
          </button>
        )}
      </PhoneFrame>
      <aside className="panel" aria-label="Simulated phone">
        {controls && state && <ControlPanel controls={controls} state={state} />}
      </aside>
    </main>
  );
}
