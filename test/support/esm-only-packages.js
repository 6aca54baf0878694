/** Jest runs CommonJS, so both projects compile these packages. */
const ESM_ONLY_PACKAGES = [
  '@borewit',
  '@exodus',
  '@tokenizer',
  'file-type',
  'modern-tar',
  'p-map',
  'p-queue',
  'p-timeout',
  'pretty-bytes',
  'strtok3',
  'token-types',
  'uint8array-extras',
];

module.exports = { ESM_ONLY_PACKAGES };
