import type { Feature } from '../feature';
import { AboutScreen } from './AboutScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsFeature: Feature = {
  routes: { Settings: SettingsScreen, ChangePassword: ChangePasswordScreen, About: AboutScreen },
};
