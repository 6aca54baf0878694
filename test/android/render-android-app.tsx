import '../../src/platform/polyfills';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { VaultRouteParams } from '../../src/hooks/navigation/use-vault-navigation';
import { createAndroidPlatform } from '../../src/platform/create-android-platform';
import type { UnlockedSession } from '../../src/services/session/unlocked-session';
import { createVaultThroughScreens } from './screen-actions';

function findProp(name: string) {
  return screen.UNSAFE_root.findAll(({ props }) => name in props)[0].props[name];
}

export const getSession = (): UnlockedSession => findProp('session');

/** The whole app on the Android adapters and `phone`, with a new vault open on the drive. */
export async function renderUnlockedApp() {
  const platform = createAndroidPlatform();
  render(<App platform={platform} />);
  await createVaultThroughScreens(/^SanDisk USB drive/);
  const navigation: NativeStackNavigationProp<VaultRouteParams> = findProp('navigation');
  return { platform, session: getSession(), navigation };
}
