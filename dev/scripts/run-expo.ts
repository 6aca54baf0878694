import { spawn } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Skips the React Native DevTools download and the Bonjour announcement.
  EXPO_UNSTABLE_HEADLESS: '1',
  // The development server cannot serve a lazy bundle whose entry point is outside dev/.
  EXPO_NO_METRO_LAZY: '1',
};

/** Runs the Expo CLI offline, and resolves to its exit code. */
export function runExpo(expoArguments: readonly string[]): Promise<number> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    const forwardSignal = (): void => void child.kill(signal);
    process.on(signal, forwardSignal);
    child.once('exit', () => process.off(signal, forwardSignal));
  }
  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', (exitCode) => resolve(exitCode ?? 1));
  });
}
