import '../../src/platform/polyfills';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { VaultRouteParams } from '../../src/hooks/use-vault-navigation';
import { createAndroidPlatform } from '../../src/platform/create-android-platform';
import type { VaultSession } from '../../src/services/session/vault-session';
import { createVaultThroughScreens } from './screen-actions';

function findProp(name: string) {
  return screen.UNSAFE_root.findAll(({ props }) => name in props)[0].props[name];
}

/** The whole app on the Android adapters and `phone`, with a new vault open on the drive. */
export async function renderUnlockedApp() {
  const platform = createAndroidPlatform();
  render(<App platform={platform} />);
  await createVaultThroughScreens(/^SanDisk USB drive/);
  const session: VaultSession = findProp('session');
  const navigation: NativeStackNavigationProp<VaultRouteParams> = findProp('navigation');
  return { platform, session, navigation };
}
