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
import { describeCheckStop } from '../../messages/check-messages';
import { t } from '../../messages/translate';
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
      title: t('check.deletion.title'),
      message: t('check.deletion.message'),
      confirmLabel: t('check.deletion.confirm', { count: blobIds.length }),
      isDestructive: true,
    });
    if (isConfirmed) startOperation({ kind: 'deleteFiles', mode, blobIds });
  }

  return (
    <Screen
      title={t('common.checkVault')}
      layout="grouped"
      footer={
        findings &&
        isRepairable(findings) && (
          <>
            {isBackupUseful && (
              <Button
                label={t('check.repair.fromBackup')}
                icon="archive"
                isBusy={backupFlow.isRunning && !isRunning}
                isDisabled={isWriteDisabled}
                onPress={() => backupFlow.startFlow((host) => startBackupRepair(host, findings))}
              />
            )}
            <Button
              label={t('check.repair.action')}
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
        <Section footer={t('check.repair.restoreReadableHint')}>
          <Row
            icon="rotate-ccw"
            label={t('check.repair.restoreReadable')}
            isDisabled={isRunning}
            onPress={() => navigation.navigate('Backup')}
          />
        </Section>
      )}
      {findings && findings.unrecognizedBlobs.length > 0 && (
        <Section>
          <Row
            icon="trash-2"
            label={t('check.deletion.action')}
            isDestructive
            isDisabled={isWriteDisabled}
            onPress={() => void confirmDeletion(findings)}
          />
        </Section>
      )}
      <Section title={t('check.start.title')} footer={t('check.start.hint')}>
        <Row
          icon="zap"
          label={t('check.start.quick')}
          description={t('check.start.quickHint')}
          isDisabled={isRunning}
          onPress={() => startOperation({ kind: 'check', mode: 'quick' })}
        />
        <Row
          icon="shield"
          label={t('check.start.full')}
          description={t('check.start.fullHint')}
          isDisabled={isRunning}
          onPress={() => startOperation({ kind: 'check', mode: 'full' })}
        />
      </Section>
    </Screen>
  );
}
