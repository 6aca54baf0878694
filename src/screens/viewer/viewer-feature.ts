import type { Feature } from '../feature';
import { ViewerScreen } from './ViewerScreen';

export const viewerFeature: Feature = { routes: { Viewer: ViewerScreen } };
