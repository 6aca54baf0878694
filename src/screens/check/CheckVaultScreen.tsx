import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useSheets } from '../../components/sheets/use-sheets';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { formatCount } from '../../lib/text/format';
import { LOST_INDEX_REPORT, type CheckReport } from '../../services/check/check-vault';
import { isRepairable } from '../../services/check/describe-reports';
import { useSessionFlow } from '../backup/use-session-flow';
import { startBackupRepair } from './backup-repair-flow';
import { CHECK_MODE_LABELS, CheckResult } from './CheckResult';
import { useVaultCheck } from './use-vault-check';

export function CheckVaultScreen(): ReactElement {
  const check = useVaultCheck();
  const sheets = useSheets();
  const viewOnlyMessage = useViewOnlyMessage();
  const report = useLoadState() === 'damaged' ? LOST_INDEX_REPORT : check.report;
  const backupFlow = useSessionFlow();
  const isBackupUseful = report !== null && (report.isIndexLost || report.damagedItems.length > 0);
  const isWriteDisabled = check.isRunning || viewOnlyMessage !== null;

  async function confirmDeletion(checkedReport: CheckReport): Promise<void> {
    const isConfirmed = await sheets.confirmAction({
      title: 'Delete unreadable files?',
      message: 'They cannot be decrypted, and no item uses them. This cannot be undone.',
      confirmLabel: `Delete ${formatCount(checkedReport.unrecognizedBlobs.length, 'file')}`,
      isDestructive: true,
    });
    if (isConfirmed) check.deleteUnreadableFiles(checkedReport);
  }

  return (
    <Screen
      title="Check vault"
      layout="grouped"
      footer={
        report &&
        isRepairable(report) && (
          <>
            {isBackupUseful && (
              <Button
                label="Repair from a backup"
                icon="archive"
                isBusy={backupFlow.isRunning && !check.isRunning}
                isDisabled={isWriteDisabled}
                onPress={() => backupFlow.startFlow(startBackupRepair)}
              />
            )}
            <Button
              label="Repair"
              icon="tool"
              variant={isBackupUseful ? 'secondary' : 'primary'}
              isDisabled={isWriteDisabled}
              onPress={() => check.startRepair(report)}
            />
          </>
        )
      }
    >
      {viewOnlyMessage !== null && <Notice message={viewOnlyMessage} />}
      {check.errorMessage !== null && <Notice variant="danger" message={check.errorMessage} />}
      {report && <CheckResult report={report} repairSentences={check.repairSentences} />}
      {report && report.unrecognizedBlobs.length > 0 && (
        <Section>
          <Row
            icon="trash-2"
            label="Delete unreadable files"
            isDestructive
            isDisabled={isWriteDisabled}
            onPress={() => void confirmDeletion(report)}
          />
        </Section>
      )}
      <Section title="Run a check" footer="A check changes nothing on the drive.">
        <Row
          icon="zap"
          label={CHECK_MODE_LABELS.quick}
          description="Confirms that every file is present and complete."
          isDisabled={check.isRunning}
          onPress={() => check.startCheck('quick')}
        />
        <Row
          icon="shield"
          label={CHECK_MODE_LABELS.full}
          description="Decrypts every item. Takes about as long as copying the vault."
          isDisabled={check.isRunning}
          onPress={() => check.startCheck('full')}
        />
      </Section>
    </Screen>
  );
}
