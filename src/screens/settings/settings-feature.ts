import type { Feature } from '../feature';
import { AboutScreen } from './AboutScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteVaultScreen } from './DeleteVaultScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsFeature: Feature = {
  routes: {
    Settings: SettingsScreen,
    ChangePassword: ChangePasswordScreen,
    DeleteVault: DeleteVaultScreen,
    About: AboutScreen,
  },
};
