export const places = {
  townAndCountry: '{{town}}, {{country}}',
  near: 'Near {{place}}',
} as const;
