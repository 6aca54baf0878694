type DocumentErrorCode = 'protected' | 'malformed' | 'tooLarge' | 'timeout';

/** The file itself is the cause. A failure to read its bytes is never wrapped in this. */
export class DocumentError extends Error {
  override readonly name = 'DocumentError';

  constructor(
    readonly code: DocumentErrorCode,
    options?: ErrorOptions,
  ) {
    super(`document cannot be read: ${code}`, options);
  }
}
