import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { STORAGE_ERROR_CODES } from '../../src/ports/storage-error';
import { FakeVaultNative } from './fake-vault-native';

const readModuleFile = (filePath: string) =>
  readFileSync(path.join(__dirname, '../../modules/vault-native', filePath), 'utf8');
const readKotlinClass = (className: string) =>
  readModuleFile(`android/src/main/java/${className.replaceAll('.', '/')}.kt`);
const findAll = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

const moduleSource = readKotlinClass(
  JSON.parse(readModuleFile('expo-module.config.json')).android.modules[0],
);

const TYPESCRIPT_TYPES: Record<string, string> = {
  Boolean: 'boolean',
  ByteArray: 'Uint8Array',
  Int: 'number',
  Long: 'number',
  'SharedRef<Bitmap>': 'object',
  String: 'string',
  'String?': 'string | null',
  Uint8Array: 'Uint8Array',
  Uri: 'string',
};

const FUNCTION_PATTERN =
  /^( +)(Async)?Function(?:<.*>)?\("(\w+)"\) \{(?: (.*) ->)?\n[^]*?^\1\}(.*)$/gm;
const definitionSource = moduleSource.replace(/^ +define(\w+)\(.*/gm, (_, fileName) =>
  readKotlinClass(`expo.modules.vaultnative.${fileName}`),
);
const kotlinFunctions = [...definitionSource.matchAll(FUNCTION_PATTERN)].map(
  ([, , prefix, name, parameterList, suffix]) => ({
    name,
    suffix,
    isAsync: prefix === 'Async',
    parameters: parameterList?.split(', ').map((parameter) => parameter.split(': ')) ?? [],
  }),
);

function getDeclaredMethods(interfaceName: string) {
  const source = ts.createSourceFile(
    'types.ts',
    readModuleFile('src/vault-native-types.ts'),
    ts.ScriptTarget.Latest,
    true,
  );
  const declaration = source.statements
    .filter(ts.isInterfaceDeclaration)
    .find(({ name }) => name.text === interfaceName)!;
  return declaration.members.filter(ts.isMethodSignature).map((method) => ({
    name: method.name.getText(),
    isAsync: method.type!.getText().startsWith('Promise<'),
    parameters: method.parameters.map((parameter) => parameter.getText()),
  }));
}

test('TypeScript and Kotlin declare the same functions and parameters', () => {
  const actualFunctions = kotlinFunctions.map(({ name, isAsync, parameters }) => ({
    name,
    isAsync,
    parameters: parameters.map(([parameter, type]) => `${parameter}: ${TYPESCRIPT_TYPES[type]}`),
  }));
  expect(actualFunctions).toEqual(
    getDeclaredMethods('VaultNative').filter(({ name }) => name !== 'addListener'),
  );
});

test('the fake implements every function', () => {
  const fake = new FakeVaultNative();
  expect(getDeclaredMethods('VaultNative').filter(({ name }) => !(name in fake))).toEqual([]);
});

test('every event is declared on both sides and emitted', () => {
  const expectedNames = getDeclaredMethods('VaultNativeEvents')
    .map(({ name }) => name)
    .sort();
  expect(findAll(/ Events\((.*)\)/.exec(moduleSource)![1], /"(\w+)"/g).sort()).toEqual(
    expectedNames,
  );
  expect(findAll(moduleSource, /emitEvent\("(\w+)"/g).sort()).toEqual(expectedNames);
});

test.each(kotlinFunctions.filter(({ isAsync }) => isAsync))(
  '$name avoids the shared queue and takes no JSI object',
  ({ suffix, parameters }) => {
    expect(suffix).toMatch(/^\.runOnQueue\((io|codec)Scope\)$/);
    expect(parameters.map(([, type]) => type)).not.toContain('Uint8Array');
  },
);

test('the module name and the error codes match', () => {
  expect(readModuleFile('src/vault-native-module.ts')).toContain(
    `('${findAll(moduleSource, / Name\("(\w+)"\)/g)}')`,
  );
  const errorSource = readKotlinClass('expo.modules.vaultnative.core.StorageErrors');
  expect(findAll(errorSource, /^ {2}[A-Z_]+\("(\w+)"\),$/gm)).toEqual(STORAGE_ERROR_CODES);
});

test('the media provider is not exported, and has the authority that its URIs use', () => {
  const manifest = readModuleFile('android/src/main/AndroidManifest.xml');
  const [className, authority] = findAll(manifest, /android:(?:name|authorities)="(.*?)"/g);
  expect(readKotlinClass(className)).toContain(
    `content://${authority.replace('applicationId', 'context.packageName')}/`,
  );
  expect(manifest).toMatch(/android:exported="false"\s+android:grantUriPermissions="false"/);
});
