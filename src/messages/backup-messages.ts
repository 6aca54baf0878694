export const describeBackupError: (error: unknown) => string | null = () => null;
