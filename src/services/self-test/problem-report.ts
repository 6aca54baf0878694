import { format } from 'date-fns/format';
import { runAndClose } from '../../lib/byte-io';
import { createErrorRecorder, getErrorCode, getErrorLog } from '../../lib/error-log';
import type { Platform } from '../../ports/platform';
import type { TempFile } from '../../ports/temp-file-store';
import type { StorageLocation } from '../../ports/volume-monitor';
import { assignGrant } from '../operations/operation-grants';
import type { SelfTestRecord } from '../session/device-settings';
import { CHECK_IDS, CHECK_UNITS, type CheckId } from './check-list';
import type { CheckResult } from './check-result';

function formatTime(time: number | string): string {
  return `${new Date(time).toISOString().slice(0, 19)}Z`;
}

function formatFields(fields: Readonly<Record<string, string | number | undefined>>): string[] {
  return Object.entries(fields).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${value}`],
  );
}

function formatResult(checkId: CheckId, result: CheckResult | undefined): string {
  if (!result) return 'not run';
  if (result.status === 'skipped') return `skipped ${result.reason}`;
  if (result.status === 'failed') {
    const { code, caseNumber, fileCount } = result;
    return ['FAILED', code, ...formatFields({ caseNumber, fileCount })].join(' ');
  }
  if (result.value === undefined) return 'passed';
  return `passed ${Number(result.value.toFixed(1))} ${CHECK_UNITS[checkId]}`;
}

function getStorageKind({ kind, volumeId }: StorageLocation): string {
  if (kind === 'phone') return 'private';
  return volumeId === null ? 'directory' : 'removable';
}

function formatSelfTest({ results, testedAtMs, location }: SelfTestRecord): string[] {
  if (testedAtMs === null || location === null) return [];
  return [
    `${formatTime(testedAtMs)} storage=${getStorageKind(location)}`,
    ...CHECK_IDS.map((checkId) => `${checkId}: ${formatResult(checkId, results[checkId])}`),
  ];
}

/** For a developer. It is built from versions, codes, times and numbers, never from a message. */
export async function createProblemReport(
  { diagnostics }: Pick<Platform, 'diagnostics'>,
  appVersion: string,
  selfTestRecord: SelfTestRecord,
): Promise<string> {
  const linesBySection = {
    versions: formatFields({ keepstick: appVersion, ...diagnostics.getSystemInfo() }),
    'self-test': formatSelfTest(selfTestRecord),
    errors: getErrorLog().map(
      ({ lastOccurredAt, operation, code, count }) =>
        `${formatTime(lastOccurredAt)} ${operation} ${code} count=${count}`,
    ),
    'process exits': await diagnostics.listProcessExits().then(
      (exits) =>
        exits.map(({ timestampMs, reason, status, importance, pssKib }) =>
          [formatTime(timestampMs), reason, ...formatFields({ status, importance, pssKib })].join(
            ' ',
          ),
        ),
      (error: unknown) => [`unavailable: ${getErrorCode(error)}`],
    ),
  };
  return Object.entries(linesBySection)
    .map(([section, lines]) => `[${section}]\n${lines.join('\n') || 'none'}\n`)
    .join('\n');
}

function createFileName(): string {
  return `keepstick-report-${format(Date.now(), 'yyyyMMdd-HHmmss')}.txt`;
}

/** The next purge deletes it, since the receiver can read it after the chooser has returned. */
export async function createReportFile(
  { tempFileStore }: Platform,
  report: string,
): Promise<TempFile> {
  const file = await tempFileStore.createFile(createFileName());
  await runAndClose(file, () => file.appendBytes(new TextEncoder().encode(report)));
  return file;
}

/** `location` is a temporary grant. Resolves to the file's name. */
export async function saveReport(
  platform: Platform,
  location: StorageLocation,
  report: string,
): Promise<string> {
  const storage = platform.volumeMonitor.openStorage(location);
  const fileName = createFileName();
  try {
    const file = await storage.writeTempFile(fileName);
    await runAndClose(file, async () => {
      await file.writeRange(0, new TextEncoder().encode(report));
      await file.syncFile();
    }).catch(async (error: unknown) => {
      await storage.deleteFile(fileName).catch(createErrorRecorder('deleteIncompleteReport'));
      throw error;
    });
    return fileName;
  } finally {
    // No operation has this id, so the grant goes with the next release.
    assignGrant(platform, location.uri, 'problem-report');
  }
}
