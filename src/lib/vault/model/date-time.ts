const CAPTURED_AT_PATTERN =
  /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)?$/;

/** `YYYY-MM-DDTHH:mm:ssZ` */
export function formatUtcDateTime(date: Date): string {
  return date.toISOString().replace(/\.\d+Z$/, 'Z');
}

export function isValidCapturedAt(text: string): boolean {
  const utcText = `${CAPTURED_AT_PATTERN.exec(text)?.[1]}Z`;
  const date = new Date(utcText);
  // The round trip rejects 30 February, which `Date` would roll over.
  return !Number.isNaN(date.getTime()) && formatUtcDateTime(date) === utcText;
}
