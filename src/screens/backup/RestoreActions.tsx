import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useSession } from '../../hooks/session/use-session';
import { canPromoteBackup } from '../../lib/vault';
import { t } from '../../messages/translate';
import { backupOperation } from '../../services/backup/backup-operation';
import { runExclusiveOperation } from '../../services/operations/exclusive-operation';
import { SwapSection } from '../swap/SwapSection';
import { confirmPromotion, startDriveRestore, startPhoneRestore } from './backup-flows';
import { DestinationSection } from './DestinationSection';
import { OtherCopiesSection } from './OtherCopiesSection';
import { useSessionFlow } from './use-session-flow';

/** The Backup screen of a backup that is open view-only. */
export function RestoreActions({ isBusy }: { readonly isBusy: boolean }): ReactElement {
  const { isRunning, startFlow } = useSessionFlow();
  const session = useSession();
  const isDisabled = isBusy || isRunning;
  return (
    <>
      <OtherCopiesSection isDisabled={isDisabled} />
      <DestinationSection
        title={t('backup.targets.restoreTitle')}
        footer={t('backup.targets.restoreHint')}
        isDisabled={isDisabled}
        onChooseDrive={(volumeId) => startFlow((host) => startDriveRestore(host, volumeId))}
      >
        <Row
          icon="smartphone"
          label={t('backup.targets.phone')}
          isDisabled={isDisabled}
          onPress={() => startFlow(startPhoneRestore)}
        />
      </DestinationSection>
      <SwapSection kind="restore" isDisabled={isDisabled} />
      <Section>
        <Row
          icon="check-square"
          label={t('backup.actions.verifyOpenBackup')}
          isDisabled={isDisabled}
          onPress={() =>
            void runExclusiveOperation(session, backupOperation, {
              kind: 'verification',
              backup: null,
            })
          }
        />
        {canPromoteBackup(session.vault) && (
          <Row
            icon="edit-3"
            label={t('backup.promotion.action')}
            isDisabled={isDisabled}
            onPress={() => startFlow(confirmPromotion)}
          />
        )}
      </Section>
    </>
  );
}
