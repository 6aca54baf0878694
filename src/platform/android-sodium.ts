// Importing the library installs its JSI functions.
import 'react-native-libsodium';

import type { SodiumApi } from '../ports/sodium-api';
import { createJsiSodium, type BackgroundTimer } from './jsi-sodium';

export function createAndroidSodium(timer: BackgroundTimer): SodiumApi {
  return createJsiSodium(timer);
}
