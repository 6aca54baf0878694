import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useStore } from '../../hooks/app/use-store';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { describeBackupRecord } from '../../messages/backup-messages';
import { t } from '../../messages/translate';
import { getOtherCopiesStore } from '../../services/backup/backup-copies';
import { createLocationSource } from '../../services/session/vault-source';

export function OtherCopiesSection({
  isDisabled,
}: {
  readonly isDisabled: boolean;
}): ReactElement | null {
  const controller = useSessionController();
  const session = useSession();
  const copies = useStore(getOtherCopiesStore(session));
  const { location } = session.source;
  if (!location || copies.length === 0) return null;
  return (
    <Section
      title={t('backup.otherCopies.title')}
      footer={copies.some((copy) => copy.isNewer) ? t('backup.otherCopies.newerExists') : undefined}
    >
      {copies.map(({ directoryName, record, isNewer }) => (
        <Row
          key={directoryName}
          icon={isNewer ? 'alert-circle' : 'hard-drive'}
          iconTone={isNewer ? 'accent' : 'secondary'}
          label={directoryName ?? location.label}
          value={isNewer ? t('backup.otherCopies.newer') : t('backup.otherCopies.older')}
          description={describeBackupRecord(record)}
          isDisabled={isDisabled}
          onPress={() =>
            void controller.openSource(
              createLocationSource(session.platform.volumeMonitor, location, directoryName),
            )
          }
        />
      ))}
    </Section>
  );
}
