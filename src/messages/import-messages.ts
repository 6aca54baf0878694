export const describeImportError: (error: unknown) => string | null = () => null;
