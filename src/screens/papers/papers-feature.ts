import type { Feature } from '../feature';
import { ExpiryNotices } from './ExpiryNotices';

export const papersFeature: Feature = { routes: {}, StatusNotices: ExpiryNotices };
