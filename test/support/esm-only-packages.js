/** Jest runs CommonJS, so both projects compile these packages. */
const ESM_ONLY_PACKAGES = [
  '@borewit',
  '@exodus',
  '@tokenizer',
  '@zip.js',
  'file-type',
  'marked',
  'modern-tar',
  'p-map',
  'p-queue',
  'p-timeout',
  'pdfjs-dist',
  'pretty-bytes',
  'strtok3',
  'token-types',
  'uint8array-extras',
];

/** Entry points that a package exports only to `import`. */
const ESM_ONLY_MODULE_PATHS = {
  '^@zip\\.js/zip\\.js/(.+)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
};

module.exports = { ESM_ONLY_MODULE_PATHS, ESM_ONLY_PACKAGES };
