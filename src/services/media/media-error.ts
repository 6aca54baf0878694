import { ServiceError } from '../service-error';

type MediaErrorDetails =
  | { readonly code: 'photoTooLargeToShow'; readonly maxBytes: number }
  | {
      readonly code:
        | 'photoTooLargeToDecode'
        | 'photoUndecodable'
        | 'pdfCacheFull'
        | 'videoUnfinished'
        | 'motionVideoUnplayable'
        | 'faceDetectionFailed';
    };

/** This phone cannot show or analyse an item that is not damaged. */
export class MediaProcessingError extends ServiceError<MediaErrorDetails> {
  override readonly name = 'MediaProcessingError';
}
