import type { Feature } from '../feature';
import { CheckVaultScreen } from './CheckVaultScreen';

export const checkFeature: Feature = { routes: { CheckVault: CheckVaultScreen } };
