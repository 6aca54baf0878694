import type { ReactElement, ReactNode } from 'react';
import { Row } from '../../../components/layout/Row';
import type { PersonSummary } from '../../../lib/catalog/people/people';
import { t } from '../../../messages/translate';
import { FaceImage } from './FaceImage';

interface PersonRowProps {
  readonly summary: PersonSummary;
  readonly imageSize?: number;
  readonly trailing?: ReactNode;
  readonly onPress: () => void;
}

export function PersonRow({ summary, imageSize = 44, ...rowProps }: PersonRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      label={summary.person.name}
      description={t('common.photoCount', { count: summary.photoCount })}
      leading={<FaceImage face={summary.coverFace} size={imageSize} />}
      hasChevron={false}
    />
  );
}
