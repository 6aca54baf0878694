/**
 * The directory grants of imports, exports and sources. Android keeps 512 grants and prunes the
 * oldest, which is a vault's. A directory that was also granted for another purpose is never released.
 */
export interface TemporaryGrants {
  /** Call once for each prompt that returned `uri`. Until then, its grant is not released. */
  assignGrant(uri: string, operationId: string): Promise<void>;
  /** Persists the grant of a picked file. Rejects if its provider offers none, as for most shares. */
  takeFileGrant(uri: string, operationId: string): Promise<void>;
  /** Replaces the directories whose grants are kept for the sources of a vault. */
  retainGrants(vaultId: string, uris: readonly string[]): Promise<void>;
  /** `listOperationIds` resolves to the undismissed operations of every vault. */
  releaseUnusedGrants(listOperationIds: () => Promise<readonly string[]>): Promise<void>;
}
