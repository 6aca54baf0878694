export const describeEnhanceError: (error: unknown) => string | null = () => null;
