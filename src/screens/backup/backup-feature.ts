import type { Feature } from '../feature';
import { BackupScreen } from './BackupScreen';
import { BackupTasks } from './BackupTasks';

export const backupFeature: Feature = {
  routes: { Backup: BackupScreen },
  SessionTasks: BackupTasks,
};
