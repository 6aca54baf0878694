import { STREAM_STATE_BYTES, type SodiumApi } from '../../../../ports/sodium-api';
import { encodeUint32s } from '../bytes';
import { VaultError } from '../../model/vault-error';

const COUNTER_OFFSET = 32;
const NONCE_OFFSET = 36;
export const CHUNK_NONCE_BYTES = 8;

/** A libsodium secretstream state that cannot be used after it has been zeroed. */
export class SecretStream {
  private readonly state = new Uint8Array(STREAM_STATE_BYTES);
  private readonly sodium: SodiumApi;
  private readonly openStreams: Set<SecretStream>;

  constructor(
    sodium: SodiumApi,
    openStreams: Set<SecretStream>,
    initializeState: (state: Uint8Array) => void,
  ) {
    this.sodium = sodium;
    this.openStreams = openStreams;
    initializeState(this.state);
    openStreams.add(this);
  }

  pushChunk(
    ciphertext: Uint8Array,
    message: Uint8Array,
    additionalData: Uint8Array | null,
    tag: number,
  ): void {
    this.sodium.pushChunk(this.getState(), ciphertext, message, additionalData, tag);
  }

  pullChunk(
    message: Uint8Array,
    ciphertext: Uint8Array,
    additionalData: Uint8Array | null,
  ): number | null {
    return this.sodium.pullChunk(this.getState(), message, ciphertext, additionalData);
  }

  getNextChunkNonce(): Uint8Array {
    return this.getState().slice(NONCE_OFFSET, NONCE_OFFSET + CHUNK_NONCE_BYTES);
  }

  seekToChunk(chunkIndex: number, nonce: Uint8Array): void {
    this.getState().set(encodeUint32s(chunkIndex + 1), COUNTER_OFFSET);
    this.getState().set(nonce, NONCE_OFFSET);
  }

  zeroState(): void {
    this.sodium.zeroMemory(this.state);
    this.openStreams.delete(this);
  }

  private getState(): Uint8Array {
    if (!this.openStreams.has(this)) throw new VaultError('locked', 'stream state is zeroed');
    return this.state;
  }
}
