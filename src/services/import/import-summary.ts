import { formatCount, formatNumber } from '../../lib/text/format';
import type { ImportJob } from './import-job';

/** "12 files imported, 2 repaired, 3 already in the vault, 3 locations added, 1 failed" */
export function formatImportSummary(job: ImportJob): string {
  const { damaged, redacted } = job.replacedItemIds;
  const skippedCount = job.countEntries('skipped');
  const failedCount = job.countEntries('failed');
  return [
    `${formatCount(job.countEntries('imported'), 'file')} imported`,
    damaged.size > 0 && `${formatNumber(damaged.size)} repaired`,
    skippedCount > 0 && `${formatNumber(skippedCount)} already in the vault`,
    redacted.size > 0 && `${formatCount(redacted.size, 'location')} added`,
    failedCount > 0 && `${formatNumber(failedCount)} failed`,
  ]
    .filter(Boolean)
    .join(', ');
}
