import type { RepairOptions } from '../../lib/vault';
import type { VaultStorage } from '../../ports/vault-storage';
import {
  isPreviewMissing,
  regeneratePreviews,
  type PreviewDependencies,
} from '../preview/regenerate-previews';
import type { OperationContext } from '../session/vault-session';

/** Gives a repair this platform's decoders, which the vault library does not have. */
export function createRepairOptions(
  dependencies: PreviewDependencies,
  parentDirectories: readonly VaultStorage[],
  { signal, reportProgress }: OperationContext,
): RepairOptions {
  return {
    signal,
    reportProgress,
    parentDirectories,
    isPreviewMissing,
    regeneratePreviews: (items) =>
      regeneratePreviews(dependencies, items, { signal, reportProgress }),
  };
}
