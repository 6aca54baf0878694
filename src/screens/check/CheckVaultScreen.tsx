import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useSheets } from '../../components/sheets/use-sheets';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { formatCount } from '../../messages/format';
import { CHECK_MODE_LABELS, describeCheckStop } from '../../messages/check-messages';
import { checkOperation, type CheckInput } from '../../services/check/check-operation';
import { isRepairable, type CheckSummary } from '../../services/check/check-summary';
import { runExclusiveOperation } from '../../services/operations/exclusive-operation';
import { useSessionFlow } from '../backup/use-session-flow';
import { startBackupRepair, startRepair } from './backup-repair-flow';
import { CheckResult } from './CheckResult';
import { StopNotice } from './StopNotice';
import { useVaultCheck } from './use-vault-check';

export function CheckVaultScreen(): ReactElement {
  const session = useSession();
  const { record, findings } = useVaultCheck();
  const navigation = useVaultNavigation();
  const sheets = useSheets();
  const viewOnlyMessage = useViewOnlyMessage();
  const backupFlow = useSessionFlow();
  const outcome = record?.outcome;
  const isRunning = record?.status === 'running';
  const isBackupUseful =
    findings !== null && (findings.isIndexLost || findings.damagedItems.length > 0);
  const isWriteDisabled = isRunning || viewOnlyMessage !== null;
  const startOperation = (input: CheckInput): void =>
    void runExclusiveOperation(session, checkOperation, input);

  async function confirmDeletion({ mode, unrecognizedBlobs }: CheckSummary): Promise<void> {
    const blobIds = unrecognizedBlobs.map(({ blobId }) => blobId);
    const isConfirmed = await sheets.confirmAction({
      title: 'Delete unreadable files?',
      message: 'They cannot be decrypted, and no item uses them. This cannot be undone.',
      confirmLabel: `Delete ${formatCount(blobIds.length, 'file')}`,
      isDestructive: true,
    });
    if (isConfirmed) startOperation({ kind: 'deleteFiles', mode, blobIds });
  }

  return (
    <Screen
      title="Check vault"
      layout="grouped"
      footer={
        findings &&
        isRepairable(findings) && (
          <>
            {isBackupUseful && (
              <Button
                label="Repair from a backup"
                icon="archive"
                isBusy={backupFlow.isRunning && !isRunning}
                isDisabled={isWriteDisabled}
                onPress={() => backupFlow.startFlow((host) => startBackupRepair(host, findings))}
              />
            )}
            <Button
              label="Repair"
              icon="tool"
              variant={isBackupUseful ? 'secondary' : 'primary'}
              isDisabled={isWriteDisabled}
              onPress={() => backupFlow.startFlow((host) => startRepair(host, findings))}
            />
          </>
        )
      }
    >
      {viewOnlyMessage !== null && <Notice message={viewOnlyMessage} />}
      {outcome && 'stopCode' in outcome && (
        <StopNotice record={record} {...describeCheckStop(record.input, outcome)} />
      )}
      {findings && (
        <CheckResult
          findings={findings}
          repair={outcome && 'repair' in outcome ? outcome.repair : null}
        />
      )}
      {findings?.isIndexLost && (
        <Section footer="For a backup: this makes a new vault elsewhere, and changes nothing here.">
          <Row
            icon="rotate-ccw"
            label="Restore everything readable"
            isDisabled={isRunning}
            onPress={() => navigation.navigate('Backup')}
          />
        </Section>
      )}
      {findings && findings.unrecognizedBlobs.length > 0 && (
        <Section>
          <Row
            icon="trash-2"
            label="Delete unreadable files"
            isDestructive
            isDisabled={isWriteDisabled}
            onPress={() => void confirmDeletion(findings)}
          />
        </Section>
      )}
      <Section title="Run a check" footer="A check changes nothing on the drive.">
        <Row
          icon="zap"
          label={CHECK_MODE_LABELS.quick}
          description="Confirms that every file is present and complete."
          isDisabled={isRunning}
          onPress={() => startOperation({ kind: 'check', mode: 'quick' })}
        />
        <Row
          icon="shield"
          label={CHECK_MODE_LABELS.full}
          description="Decrypts every item. Takes about as long as copying the vault."
          isDisabled={isRunning}
          onPress={() => startOperation({ kind: 'check', mode: 'full' })}
        />
      </Section>
    </Screen>
  );
}
