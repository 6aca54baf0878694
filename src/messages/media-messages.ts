import { formatBytes } from './format';
import { MediaProcessingError } from '../services/media/media-error';

export function describeMediaError(error: unknown): string | null {
  if (!(error instanceof MediaProcessingError)) return null;
  const { details } = error;
  switch (details.code) {
    case 'photoTooLargeToShow':
      return `Photos over ${formatBytes(details.maxBytes)} cannot be shown`;
    case 'photoTooLargeToDecode':
      return 'This photo is too large to open.';
    case 'photoUndecodable':
      return 'This photo format cannot be opened on this device.';
    case 'pdfCacheFull':
      return 'This phone has no room to open the PDF';
    case 'videoUnfinished':
      return 'This unfinished video cannot be played';
    case 'motionVideoUnplayable':
      return 'The video of this photo cannot be played.';
    case 'faceDetectionFailed':
      return 'Face detection failed.';
  }
}
