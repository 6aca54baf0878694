import { isRepair, type Step } from './steps';

/** fsck.vfat names a path on one line and its damage on the next; fsck.exfat uses one line. */
const DIAGNOSTIC_PATTERN = /^\/(?!.*\.img:).*\n.*|^(ERROR|Orphaned).*/gm;
const NUMBER_OR_ID_PATTERN = /[\da-fx-]*\d[\da-fx-]*/gi;
const UNALLOCATED_CLUSTER_PATTERN =
  /Contains a free cluster|chain length is [1-9]|marked as free|broken cluster chain|less clusters/;
/** A torn vfat rename can leave an entry without its long name, which keeps the file's clusters. */
const SHORT_NAME_PATTERN = /~\d+\.[A-Z]{3}/;

const listDiagnostics = (fsckReport: string): string[] =>
  fsckReport.match(DIAGNOSTIC_PATTERN) ?? [];

/** Equal for reports whose diagnostics differ only in their numbers and ids. */
export function getDamageKind(fsckReport: string) {
  const kinds = listDiagnostics(fsckReport).map((diagnostic) =>
    diagnostic.replace(NUMBER_OR_ID_PATTERN, ''),
  );
  return [...new Set(kinds)].sort().join('\n');
}

/** On a drive that fsck has not checked: reading fails, writing fails, or new files get damaged. */
export type DriverFailure = 'unreadable' | 'refused' | 'damaged';

/** Whether the driver causes `failure` while the damage in `fsckReport` is unrepaired. */
export function isDriverFailure(failure: DriverFailure, fsckReport: string, step: Step) {
  return listDiagnostics(fsckReport).some((diagnostic) => {
    // Both drivers write an entry before they record its clusters as allocated. After a cut in
    // between, they fail on that entry, or give its clusters to the next file.
    const isUnallocated = UNALLOCATED_CLUSTER_PATTERN.test(diagnostic);
    // Recovery deletes a `.tmp` blob before it allocates, except a repair's, which is referenced.
    const isDeletedFirst = diagnostic.includes('.tmp') && !isRepair(step);
    switch (failure) {
      case 'unreadable':
        return isUnallocated && /\/blobs[:\n]/.test(diagnostic);
      case 'refused':
        return true;
      case 'damaged':
        return (isUnallocated && !isDeletedFirst) || SHORT_NAME_PATTERN.test(diagnostic);
    }
  });
}
