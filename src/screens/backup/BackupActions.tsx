import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useSession } from '../../hooks/session/use-session';
import {
  startDriveBackup,
  startDriveRestore,
  startFileBackup,
  startVerification,
} from './backup-flows';
import { DestinationSection } from './DestinationSection';
import { HistorySection } from './HistorySection';
import { useSessionFlow } from './use-session-flow';

interface BackupActionsProps {
  readonly isBusy: boolean;
  readonly canCopy: boolean;
}

/** The Backup screen of an ordinary vault. */
export function BackupActions({ isBusy, canCopy }: BackupActionsProps): ReactElement {
  const { isRunning, startFlow } = useSessionFlow();
  const isOnPhone = useSession().source.location?.kind === 'phone';
  const isDisabled = isBusy || isRunning;
  const isCopyDisabled = useLoadState() !== 'loaded' || isDisabled || !canCopy;
  return (
    <>
      <DestinationSection
        title="Back up to"
        footer="A drive backup copies only what is new. Every backup is encrypted and verified."
        isDisabled={isCopyDisabled}
        onChooseDrive={(volumeId) => startFlow((host) => startDriveBackup(host, volumeId))}
      >
        <Row
          icon="archive"
          label="A file"
          isDisabled={isCopyDisabled}
          onPress={() => startFlow(startFileBackup)}
        />
      </DestinationSection>
      {isOnPhone && (
        <Section footer="The vault also stays in phone storage until you clear Keepstick’s data.">
          <Row
            icon="log-out"
            label="Move this vault to a drive"
            isDisabled={isCopyDisabled}
            onPress={() => startFlow((host) => startDriveRestore(host, null))}
          />
        </Section>
      )}
      <Section footer="To restore a backup, choose Switch vault in Settings and open it.">
        <Row
          icon="check-square"
          label="Verify a backup"
          isDisabled={isDisabled}
          onPress={() => startFlow(startVerification)}
        />
      </Section>
      <HistorySection isBusy={isBusy} />
    </>
  );
}
