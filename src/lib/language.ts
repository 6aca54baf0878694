export const LANGUAGES = ['en', 'de', 'es', 'fr', 'pt-BR', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];
