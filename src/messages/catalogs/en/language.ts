export const language = {
  title: 'Language',
  // The choice that follows the phone's language.
  system: 'System',
} as const;
