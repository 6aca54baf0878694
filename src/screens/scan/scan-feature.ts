import type { Feature } from '../feature';
import { scanView } from './scan-view';
import { ScanScreen } from './ScanScreen';
import { ScanNotices } from './unfinished-scans';

export const scanFeature: Feature = {
  routes: { Scan: ScanScreen },
  operations: [scanView],
  StatusNotices: ScanNotices,
};
