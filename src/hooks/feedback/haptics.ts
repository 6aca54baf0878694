import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { ignoreExpectedError } from '../../lib/error-log';

const HAPTICS = {
  selection: AndroidHaptics.Clock_Tick,
  longPress: AndroidHaptics.Long_Press,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export function playHaptic(name: keyof typeof HAPTICS): void {
  // Feedback is optional, and a phone without this effect rejects.
  performAndroidHapticsAsync(HAPTICS[name]).catch(ignoreExpectedError);
}
