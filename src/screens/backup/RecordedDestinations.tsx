import { useMemo, type ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useSession } from '../../hooks/session/use-session';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { isSecondCopy, countItems } from '../../lib/vault';
import { describeDestinationState, formatDestination } from '../../messages/backup-messages';
import { t } from '../../messages/translate';
import { findUnprotectedItems } from '../../services/backup/backup-coverage';
import type { DestinationAccess } from '../../services/backup/destination-access';
import { TARGET_ICONS } from './choose-backup';

const ACTION_LABELS = {
  backUp: 'backup.actions.update',
  reconnect: 'backup.actions.update',
  verify: 'backup.actions.verify',
  forget: 'backup.actions.forget',
} as const;

interface DestinationRowProps {
  readonly access: DestinationAccess;
  readonly isDisabled: boolean;
  readonly onPress: (access: DestinationAccess) => void;
}

function DestinationRow({ access, isDisabled, onPress }: DestinationRowProps): ReactElement {
  const { destination, isConnected, action } = access;
  const items = useVaultIndex((index) => index.items);
  const absentCount = useMemo(
    () => countItems(findUnprotectedItems(items, [destination])),
    [items, destination],
  );
  const { source, platform } = useSession();
  const isCounted = isSecondCopy(destination, source.location);
  const { verifyError, location } = destination;
  // Damaged items that have since been deleted are no longer a failure.
  const hasFailed = verifyError !== null && (verifyError !== 'damagedItems' || absentCount > 0);
  const intactTone = isCounted && absentCount === 0 ? 'success' : 'secondary';
  return (
    <Row
      icon={hasFailed ? 'alert-triangle' : TARGET_ICONS[destination.target]}
      iconTone={hasFailed ? 'danger' : intactTone}
      label={formatDestination(platform.volumeMonitor, destination)}
      value={t(ACTION_LABELS[action])}
      description={[
        describeDestinationState(destination, absentCount),
        !isCounted && t('backup.destinations.sameDevice'),
        !isConnected &&
          (location.kind === 'computer'
            ? t('backup.destinations.onComputer')
            : t('backup.destinations.disconnected')),
      ]
        .filter(Boolean)
        .join('\n')}
      isDisabled={isDisabled}
      onPress={() => onPress(access)}
    />
  );
}

interface RecordedDestinationsProps extends Omit<DestinationRowProps, 'access'> {
  readonly destinations: readonly DestinationAccess[];
}

export function RecordedDestinations({
  destinations,
  ...rowProps
}: RecordedDestinationsProps): ReactElement | null {
  if (destinations.length === 0) return null;
  return (
    <Section title={t('backup.destinations.title')}>
      {destinations.map((access) => (
        <DestinationRow key={access.destination.id} access={access} {...rowProps} />
      ))}
    </Section>
  );
}
