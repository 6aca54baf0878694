import type { Feature } from './feature';
import { settingsFeature } from './settings/settings-feature';

export const FEATURES: readonly Feature[] = [settingsFeature];
