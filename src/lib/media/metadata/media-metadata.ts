import type { RandomAccessReader } from '../../../ports/byte-io';
import type { ItemMetadata } from '../../vault';

export type MediaMetadata = Pick<
  ItemMetadata,
  'kind' | 'mime' | 'capturedAt' | 'width' | 'height' | 'durationMs'
>;

export type ContentReader = Pick<RandomAccessReader, 'sizeBytes' | 'readRange'>;
