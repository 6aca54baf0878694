import { isAbortError } from './abort';

const MAX_ENTRY_COUNT = 100;
const CODE_PATTERN = /^[A-Za-z][A-Za-z0-9_]{0,63}$/;

export interface ErrorLogEntry {
  readonly operation: string;
  readonly code: string;
  /** Occurrences of this operation and code. */
  readonly count: number;
  readonly lastOccurredAt: string;
}

/** Accepts only a string literal, so that a name or path cannot be passed. */
type Literal<Text extends string> = string extends Text ? never : Text;

let entries: readonly ErrorLogEntry[] = [];
let changeListener: (() => void) | undefined;

/** Repeats share one entry, so that a frequent error does not evict the others. */
function addEntry(entry: ErrorLogEntry): void {
  const previousEntry = entries.find(
    ({ operation, code }) => operation === entry.operation && code === entry.code,
  );
  entries = [
    ...entries.filter((otherEntry) => otherEntry !== previousEntry),
    { ...entry, count: entry.count + (previousEntry?.count ?? 0) },
  ].slice(-MAX_ENTRY_COUNT);
}

/** The error's `code`, or else its class name. Never its message, which can hold names and paths. */
export function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown';
  const code = 'code' in error && typeof error.code === 'string' ? error.code : error.name;
  return CODE_PATTERN.test(code) ? code : 'unknown';
}

/** Records a failure that was handled without being shown. */
export function recordError<Operation extends string>(
  operation: Literal<Operation>,
  code: string,
): void {
  const safeCode = CODE_PATTERN.test(code) ? code : 'unknown';
  addEntry({ operation, code: safeCode, count: 1, lastOccurredAt: new Date().toISOString() });
  changeListener?.();
}

/** A rejection handler that records every error but a cancellation or a lock. */
export function createErrorRecorder<Operation extends string>(
  operation: Literal<Operation>,
): (error: unknown) => undefined {
  return (error) => {
    const code = getErrorCode(error);
    if (!isAbortError(error) && code !== 'locked') recordError<Operation>(operation, code);
  };
}

/** A rejection handler for a probe, whose failure is an expected result and not a fault. */
export function ignoreExpectedError(): undefined {}

/** Oldest first. */
export function getErrorLog(): readonly ErrorLogEntry[] {
  return entries;
}

/** Replaces the log, and the listener that is called after each recorded error. */
export function resetErrorLog(
  initialEntries: readonly ErrorLogEntry[] = [],
  onChange?: () => void,
): void {
  entries = [];
  initialEntries.forEach(addEntry);
  changeListener = onChange;
}
