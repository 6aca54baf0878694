import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { t } from '../../messages/translate';
import type { StorageLocation } from '../../ports/volume-monitor';
import type { BackupSummary } from '../../services/backup/backup-summary';

interface PhoneCopySectionProps {
  readonly summary: BackupSummary;
  readonly nextLocation: StorageLocation;
}

/** After a verified move, offers to delete the phone's copy while the drive's copy equals it. */
export function PhoneCopySection({ summary, nextLocation }: PhoneCopySectionProps): ReactElement {
  const navigation = useVaultNavigation();
  if (useVaultIndex((index) => index.generation) !== summary.sourceGeneration) {
    return <Notice message={t('backup.move.outdated', { drive: nextLocation.label })} />;
  }
  return (
    <Section footer={t('backup.move.complete', { drive: nextLocation.label })}>
      <Row
        icon="trash-2"
        label={t('backup.move.deletePhoneCopy')}
        isDestructive
        onPress={() => navigation.navigate('DeleteVault', { nextLocation })}
      />
    </Section>
  );
}
