// Nouns that start a file name, before its date: "Photo 2027-01-07 09.26.53.jpg".
export const defaultNames = {
  photo: 'Photo',
  video: 'Video',
  audio: 'Recording',
  scan: 'Scan',
} as const;
