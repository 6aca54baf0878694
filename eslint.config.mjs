import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Lowest layer first. A layer imports only itself and the layers before it.
const LAYERS = ['ports', 'lib', 'services', 'messages', 'hooks', 'components', 'screens'];
const layerZones = LAYERS.map((layer, layerIndex) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(layerIndex + 1), 'platform'].map((directory) => `./src/${directory}`),
}));
const vaultZone = {
  target: [
    './{cli,dev}/**',
    './src/*',
    './src/!(lib)/**',
    './src/lib/*.ts',
    './src/lib/!(vault)/**',
  ],
  from: './src/lib/vault/*/**/*.ts',
  message: 'Import from lib/vault, the public module.',
};

const expoImageRestriction = {
  name: 'expo-image',
  message: 'expo-image caches to disk by default. Use components/media/PrivateImage.',
};

const SOURCE_RESTRICTIONS = [
  { selector: 'CatchClause[param=null]', message: 'Show the error, or use recordError.' },
  {
    selector:
      'CallExpression[callee.property.name="catch"] > ArrowFunctionExpression[params.length=0]:matches([body.type=/^(Literal|Identifier)$/], [body.body.length=0], [body.elements.length=0])',
    message: 'Use createErrorRecorder, or ignoreExpectedError for a probe.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no `v` flag.' },
  {
    selector:
      'CallExpression[callee.property.name="renameFile"]:not(Property[key.name="renameFile"] *, FunctionDeclaration[id.name="renameFileDurably"] *)',
    message: 'On FAT32 a renamed file is empty until it is synced. Use renameFileDurably.',
  },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!="next"]',
    message: 'Hermes has no iterator helpers.',
  },
];

// eslint-plugin-i18next skips constants and default parameters, where many labels are.
const TECHNICAL_CONTEXTS = [
  'TSLiteralType *',
  'JSXAttribute[name.name=/className$/i] *',
  'VariableDeclarator[id.name=/class|route/i] *',
  'Property[key.name=/class|route/i] *',
  'PropertyDefinition[key.name="name"] > *',
  'BinaryExpression[operator=/^[!=]==$/] > *',
  'CallExpression[callee.object.name=/^(navigation|StackActions)$/] > Literal',
  'CallExpression[callee.property.name="navigate"] > Literal',
  'CallExpression[callee.name="useRequiredContext"] > Literal',
  'CallExpression[callee.name="t"] > TemplateLiteral > *',
  'CallExpression[callee.property.name="runOperation"] > ObjectExpression > Property > Literal',
  'MemberExpression > TemplateLiteral.property > *',
  'NewExpression[callee.name=/^(Range|Type)?Error$/] *',
].join();
const TEXT_PROPERTY = '/^(description|footer|placeholder)$|(label|message|title)$/i';
const TEXT_RESTRICTIONS = [
  ...[
    'JSXText[value=/[a-z]/i]',
    `Literal[value=/^[A-Z][a-z]|[A-Za-z] [a-z]+([ .,?]|$)/]:not(${TECHNICAL_CONTEXTS})`,
    `TemplateElement[value.cooked=/[A-Z][a-z]| [a-z]+([ .,?]|$)|^[a-z]+ /]:not(${TECHNICAL_CONTEXTS})`,
    `JSXAttribute[name.name=${TEXT_PROPERTY}] > Literal[value=/[a-z]/i]`,
    `Property[key.name=${TEXT_PROPERTY}] > Literal.value[value=/[a-z]/i]:not(${TECHNICAL_CONTEXTS})`,
  ].map((selector) => ({ selector, message: 'Move text for users into messages/catalogs/en.' })),
  {
    selector: 'CallExpression[callee.name="t"]:not(:function *)',
    message: 'The language is not known while a module loads. Store the key instead.',
  },
];

export default defineConfig(
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '.cache/',
    'android/',
    'dev/public/vendor/',
    'playwright-report/',
    'test-results/',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': ['error', { additionalHooks: 'useLocalizedMemo' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            vaultZone,
            { target: './src/platform', from: './src/messages' },
            { target: ['./src', './index.ts'], from: ['./dev', './cli', './test', './bench'] },
            { target: ['./src/App.tsx', './dev', './cli'], from: './src/platform' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      // Logs outlive the lock and could contain names.
      'no-console': 'error',
      // Hermes has none of these.
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage', 'navigator', 'process', 'window'],
        ...['Atomics', 'CompressionStream', 'DecompressionStream', 'DOMParser'],
        ...['FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly', 'Worker'],
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'throwIfAborted' },
        { object: 'Array', property: 'fromAsync' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      ],
      'no-restricted-syntax': ['error', ...SOURCE_RESTRICTIONS],
      'no-restricted-imports': ['error', { paths: [expoImageRestriction], patterns: ['node:*'] }],
    },
  },
  {
    files: ['src/{components,hooks,messages,screens}/**', 'src/App.tsx'],
    ignores: [...TEST_FILES, 'src/messages/catalogs/**'],
    rules: { 'no-restricted-syntax': ['error', ...SOURCE_RESTRICTIONS, ...TEXT_RESTRICTIONS] },
  },
  { files: ['src/components/media/PrivateImage.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/lib/**', 'src/services/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react$|react-native|expo|node:)' }] },
      ],
    },
  },
);
