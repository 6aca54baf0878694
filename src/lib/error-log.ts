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

/** The error's `code`, or else its class name. Never its message, which can hold names and paths. */
export function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown';
  const code = 'code' in error && typeof error.code === 'string' ? error.code : error.name;
  return CODE_PATTERN.test(code) ? code : 'unknown';
}

/** Records a failure that was handled without being shown. Repeats share one entry. */
export function recordError<Operation extends string>(
  operation: Literal<Operation>,
  code: string,
): void {
  const previousEntry = entries.find(
    (entry) => entry.operation === operation && entry.code === code,
  );
  const count = (previousEntry?.count ?? 0) + 1;
  entries = [
    ...entries.filter((entry) => entry !== previousEntry),
    { operation, code, count, lastOccurredAt: new Date().toISOString() },
  ].slice(-MAX_ENTRY_COUNT);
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

/** Oldest first. */
export function getErrorLog(): readonly ErrorLogEntry[] {
  return entries;
}
