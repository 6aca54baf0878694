export const describeExportError: (error: unknown) => string | null = () => null;
