import type { RandomAccessReader } from '../../../ports/byte-io';
import type { ItemDetails, ItemMetadata } from '../../vault';

export type MediaMetadata = Pick<
  ItemMetadata,
  'kind' | 'mime' | 'capturedAt' | 'width' | 'height' | 'durationMs'
> &
  Partial<ItemDetails>;

/** What the content says about itself. */
export interface EmbeddedMetadata extends Partial<Omit<MediaMetadata, 'capturedAt'>> {
  /** When the picture or sound was recorded. */
  readonly originalDate?: string | null;
  /** When it was digitized, or the document was made. */
  readonly creationDate?: string | null;
}

/** What only the place that a file came from knows about it. */
export interface SourceDetails {
  readonly fileModifiedAt?: string | null;
  readonly sidecar?: Partial<
    Pick<
      MediaMetadata,
      'capturedAt' | 'caption' | 'keywords' | 'latitude' | 'longitude' | 'isFavorite'
    >
  >;
}

export type ContentReader = Pick<RandomAccessReader, 'sizeBytes' | 'readRange'>;

export interface ByteRange {
  readonly offset: number;
  readonly length: number;
}
