import type { ReactElement, ReactNode } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useSession } from '../../hooks/session/use-session';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
import { useVolumes } from './use-volumes';

interface DestinationSectionProps {
  readonly title: string;
  readonly footer: string;
  readonly isDisabled: boolean;
  /** Drives that have a row elsewhere on the screen. */
  readonly omittedVolumeIds?: readonly (string | null)[];
  /** `volumeId` is null if the user is to pick any directory. */
  readonly onChooseDrive: (volumeId: string | null) => void;
  /** Further destinations. */
  readonly children: ReactNode;
}

/** A row for each drive other than the open vault's. */
export function DestinationSection({
  title,
  footer,
  isDisabled,
  omittedVolumeIds = [],
  onChooseDrive,
  children,
}: DestinationSectionProps): ReactElement {
  const ownVolumeId = useSession().source.location?.volumeId;
  const volumes = useVolumes().filter(
    ({ id }) => id !== ownVolumeId && !omittedVolumeIds.includes(id),
  );
  return (
    <Section title={title} footer={joinSentences([footer, t('backup.drive.refusedDirectory')])}>
      {volumes.map(({ id, label, isReadOnly }) => (
        <Row
          key={id}
          icon="hard-drive"
          iconTone="accent"
          label={label}
          value={isReadOnly ? t('backup.targets.readOnly') : undefined}
          isDisabled={isDisabled || isReadOnly}
          onPress={() => onChooseDrive(id)}
        />
      ))}
      <Row
        icon="folder"
        label={t('backup.targets.otherDirectory')}
        isDisabled={isDisabled}
        onPress={() => onChooseDrive(null)}
      />
      {children}
    </Section>
  );
}
