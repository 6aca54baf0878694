import type { Feature } from './feature';
import { galleryFeature } from './gallery/gallery-feature';
import { settingsFeature } from './settings/settings-feature';

export const FEATURES: readonly Feature[] = [galleryFeature, settingsFeature];
