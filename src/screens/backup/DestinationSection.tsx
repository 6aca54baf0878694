import type { ReactElement, ReactNode } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useSession } from '../../hooks/session/use-session';
import { REFUSED_DIRECTORY_MESSAGE } from '../../messages/drive-messages';
import { useVolumes } from './use-volumes';

interface DestinationSectionProps {
  readonly title: string;
  readonly footer: string;
  readonly isDisabled: boolean;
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
  onChooseDrive,
  children,
}: DestinationSectionProps): ReactElement {
  const ownVolumeId = useSession().source.location?.volumeId;
  const volumes = useVolumes().filter(({ id }) => id !== ownVolumeId);
  return (
    <Section title={title} footer={`${footer} ${REFUSED_DIRECTORY_MESSAGE}`}>
      {volumes.map(({ id, label, isReadOnly }) => (
        <Row
          key={id}
          icon="hard-drive"
          iconTone="accent"
          label={label}
          value={isReadOnly ? 'Read-only' : undefined}
          isDisabled={isDisabled || isReadOnly}
          onPress={() => onChooseDrive(id)}
        />
      ))}
      <Row
        icon="folder"
        label="Another drive or folder"
        isDisabled={isDisabled}
        onPress={() => onChooseDrive(null)}
      />
      {children}
    </Section>
  );
}
