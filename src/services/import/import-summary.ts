import { formatCount, formatNumber } from '../../lib/text/format';
import type { ImportJob } from './import-job';

/** "12 files imported, 3 already in the vault, 1 failed" */
export function formatImportSummary(job: ImportJob): string {
  const skippedCount = job.countEntries('skipped');
  const failedCount = job.countEntries('failed');
  return [
    `${formatCount(job.countEntries('imported'), 'file')} imported`,
    skippedCount > 0 && `${formatNumber(skippedCount)} already in the vault`,
    failedCount > 0 && `${formatNumber(failedCount)} failed`,
  ]
    .filter(Boolean)
    .join(', ');
}
