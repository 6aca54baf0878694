import { albumsFeature } from './albums/albums-feature';
import { backupFeature } from './backup/backup-feature';
import { checkFeature } from './check/check-feature';
import { captureFeature } from './capture/capture-feature';
import { exportFeature } from './export/export-feature';
import type { Feature } from './feature';
import { galleryFeature } from './gallery/gallery-feature';
import type { OperationView } from './operation-view';
import { scanFeature } from './scan/scan-feature';
import { papersFeature } from './papers/papers-feature';
import { settingsFeature } from './settings/settings-feature';
import { supportFeature } from './support/support-feature';
import { swapFeature } from './swap/swap-feature';
import { toolsFeature } from './tools/tools-feature';
import { transferFeature } from './transfer/transfer-feature';
import { viewerFeature } from './viewer/viewer-feature';

export const FEATURES: readonly Feature[] = [
  checkFeature,
  galleryFeature,
  albumsFeature,
  papersFeature,
  settingsFeature,
  supportFeature,
  transferFeature,
  exportFeature,
  viewerFeature,
  captureFeature,
  scanFeature,
  toolsFeature,
  backupFeature,
  swapFeature,
];

const OPERATION_VIEWS = FEATURES.flatMap(({ operations = [] }) => operations);

export const OPERATION_DEFINITIONS = OPERATION_VIEWS.map(({ definition }) => definition);

export function findOperationView(type: string): OperationView | undefined {
  return OPERATION_VIEWS.find(({ definition }) => definition.type === type);
}
