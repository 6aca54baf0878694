import type { RandomAccessReader } from './byte-io';

export interface MediaContent extends Pick<RandomAccessReader, 'sizeBytes' | 'readRange'> {
  readonly mime: string;
}

/** Gives players and decoders in this process a seekable URI with no file behind it. */
export interface MediaUriProvider {
  createUri(content: MediaContent): string;
  /** Pending and later reads of `uri` fail. */
  revokeUri(uri: string): void;
  revokeAllUris(): void;
}
