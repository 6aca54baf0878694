import { describeBackupResult, describeBackupStop } from '../../messages/backup-messages';
import { backupOperation, isBackupSuccess } from '../../services/backup/backup-operation';
import { latestEditOutcome } from '../../services/backup/unprotected-edits';
import type { Feature } from '../feature';
import { defineOperationView } from '../operation-view';
import { BackupNotices } from './BackupNotices';
import { BackupScreen } from './BackupScreen';
import { BackupTasks } from './BackupTasks';

export const backupFeature: Feature = {
  routes: { Backup: BackupScreen },
  SessionTasks: BackupTasks,
  StatusNotices: BackupNotices,
  operations: [
    defineOperationView(backupOperation, {
      route: 'Backup',
      describeOutcome(outcome, { record }) {
        if ('stopCode' in outcome)
          return { tone: 'failure', ...describeBackupStop(record.input, outcome) };
        const { title, message } = describeBackupResult(outcome.summary);
        if (isBackupSuccess(outcome, record.input)) return { tone: 'success', title, message };
        return { tone: outcome.summary.hasPassed ? 'notice' : 'failure', title, message };
      },
    }),
    defineOperationView(latestEditOutcome, { describeOutcome: () => null }),
  ],
};
