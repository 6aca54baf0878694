import { MediaProcessingError } from '../services/media/media-error';
import { formatBytes } from './format';
import { t } from './translate';

export function describeMediaError(error: unknown): string | null {
  if (!(error instanceof MediaProcessingError)) return null;
  const { details } = error;
  return details.code === 'photoTooLargeToShow'
    ? t('errors.media.photoTooLargeToShow', { size: formatBytes(details.maxBytes) })
    : t(`errors.media.${details.code}`);
}
