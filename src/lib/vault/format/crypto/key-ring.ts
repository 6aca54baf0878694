import {
  KEY_BYTES,
  STREAM_HEADER_BYTES,
  STREAM_OVERHEAD_BYTES,
  TAG_FINAL,
  type SodiumApi,
} from '../../../../ports/sodium-api';
import { encodeUtf8 } from '../bytes';
import { VaultError } from '../../model/vault-error';
import { SecretStream } from './secret-stream';

/** `id` is the blob id for `item`, `pack` and `part`, a key id for `index`, or else the vault id. */
export interface KeyLabel {
  readonly purpose: 'index' | 'item' | 'pack' | 'device' | 'check' | 'source' | `part${number}`;
  readonly id: string;
}

export const MESSAGE_OVERHEAD_BYTES = STREAM_HEADER_BYTES + STREAM_OVERHEAD_BYTES;

/** Owns the master key and every cipher state derived from it. */
export class KeyRing {
  private readonly sodium: SodiumApi;
  private readonly openStreams = new Set<SecretStream>();
  private masterKey: Uint8Array | null;

  /** Takes ownership of `masterKey`. */
  constructor(sodium: SodiumApi, masterKey: Uint8Array) {
    this.sodium = sodium;
    this.masterKey = masterKey;
  }

  /** Do not retain the result across an `await`: it may be zeroed meanwhile. */
  getMasterKey(): Uint8Array {
    if (!this.masterKey) throw new VaultError('locked', 'master key is zeroed');
    return this.masterKey;
  }

  deriveBytes({ purpose, id }: KeyLabel, length: number): Uint8Array {
    const bytes = new Uint8Array(length);
    this.sodium.computeHash(bytes, encodeUtf8(`keepstick/${purpose}/${id}`), this.getMasterKey());
    return bytes;
  }

  /** Fills `header` with random bytes. */
  openPushStream(label: KeyLabel, header: Uint8Array): SecretStream {
    return this.openStream(label, (state, key) => this.sodium.initPush(state, header, key));
  }

  openPullStream(label: KeyLabel, header: Uint8Array): SecretStream {
    return this.openStream(label, (state, key) => this.sodium.initPull(state, header, key));
  }

  /** Returns a secretstream of one final chunk. */
  encryptMessage(label: KeyLabel, message: Uint8Array, additionalData: Uint8Array): Uint8Array {
    const output = new Uint8Array(MESSAGE_OVERHEAD_BYTES + message.length);
    const stream = this.openPushStream(label, output.subarray(0, STREAM_HEADER_BYTES));
    stream.pushChunk(output.subarray(STREAM_HEADER_BYTES), message, additionalData, TAG_FINAL);
    stream.zeroState();
    return output;
  }

  /** Returns null if `input` does not authenticate. */
  decryptMessage(
    label: KeyLabel,
    input: Uint8Array,
    additionalData: Uint8Array,
  ): Uint8Array | null {
    if (input.length < MESSAGE_OVERHEAD_BYTES) return null;
    const message = new Uint8Array(input.length - MESSAGE_OVERHEAD_BYTES);
    const stream = this.openPullStream(label, input.subarray(0, STREAM_HEADER_BYTES));
    const tag = stream.pullChunk(message, input.subarray(STREAM_HEADER_BYTES), additionalData);
    stream.zeroState();
    return tag === TAG_FINAL ? message : null;
  }

  zeroKeys(): void {
    this.openStreams.forEach((stream) => stream.zeroState());
    if (this.masterKey) this.sodium.zeroMemory(this.masterKey);
    this.masterKey = null;
  }

  private openStream(
    label: KeyLabel,
    initializeState: (state: Uint8Array, key: Uint8Array) => void,
  ): SecretStream {
    const key = this.deriveBytes(label, KEY_BYTES);
    try {
      return new SecretStream(this.sodium, this.openStreams, (state) =>
        initializeState(state, key),
      );
    } finally {
      this.sodium.zeroMemory(key);
    }
  }
}
