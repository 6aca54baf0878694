import type { Feature } from './feature';
import { galleryFeature } from './gallery/gallery-feature';
import { settingsFeature } from './settings/settings-feature';
import { transferFeature } from './transfer/transfer-feature';

export const FEATURES: readonly Feature[] = [galleryFeature, settingsFeature, transferFeature];
