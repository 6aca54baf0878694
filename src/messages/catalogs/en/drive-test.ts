export const driveTest = {} as const;
