import { type ReactNode, useCallback } from 'react';
import type { DeviceControls } from '../device/device-controls';

interface PhoneFrameProps {
  /** Called after every load of the frame. */
  readonly onAppStart: (controls: DeviceControls | undefined) => void;
  readonly children: ReactNode;
}

/** An iframe, so that window dimensions and pointer coordinates are those of the phone's screen. */
export function PhoneFrame({ onAppStart, children }: PhoneFrameProps): ReactNode {
  const observeFrame = useCallback(
    (frame: HTMLIFrameElement) => {
      const reportStart = (): void => onAppStart(frame.contentWindow?.deviceControls);
      frame.addEventListener('appstart', reportStart);
      return () => frame.removeEventListener('appstart', reportStart);
    },
    [onAppStart],
  );
  return (
    <div className="phone">
      <iframe ref={observeFrame} title="Keepstick" src="/" />
      {children}
    </div>
  );
}
