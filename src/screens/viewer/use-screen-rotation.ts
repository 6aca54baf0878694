import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePlatform } from '../../hooks/app/use-platform';
import { useToast } from '../../hooks/feedback/use-toast';
import { createErrorRecorder } from '../../lib/error-log';

/** From Android 16, a screen whose shorter side is this long ignores an app's orientation. */
const MIN_TABLET_WIDTH = 600;

/**
 * Returns the handler that turns the screen, even with auto-rotate off; undefined on a tablet.
 * The screen follows the phone's setting again once `isEnabled` is false, or on unmount.
 */
export function useScreenRotation(isEnabled: boolean): (() => void) | undefined {
  const { device } = usePlatform();
  const { showError } = useToast();
  const { width, height } = useWindowDimensions();
  const [isLocked, setIsLocked] = useState(false);
  if (isLocked && !isEnabled) setIsLocked(false);

  useEffect(() => {
    if (!isLocked) return;
    return () => void device.lockOrientation(null).catch(createErrorRecorder('unlockOrientation'));
  }, [device, isLocked]);

  if (Math.min(width, height) >= MIN_TABLET_WIDTH) return undefined;
  return () => {
    setIsLocked(true);
    device.lockOrientation(width > height ? 'portrait' : 'landscape').catch(showError);
  };
}
