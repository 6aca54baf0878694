import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BINDING_DIRECTORY, bundleHostScript, compileHost, prepareLibraries } from './build-host';
import type { HostReport } from './host/run-cases';
import type { HostVault } from './host/vault-case';
import { runCommand, type NativeCheck } from './native-check';

const HOST_VARIANTS = {
  optimized: { flags: ['-O2'], env: {} },
  sanitized: {
    // The vptr check misreports JavaScriptCore's objects, which have no RTTI.
    flags: [
      '-g1',
      '-fsanitize=address,undefined',
      '-fno-sanitize=vptr',
      '-fno-sanitize-recover=all',
    ],
    // Malloc=1 makes JavaScriptCore allocate ArrayBuffers where AddressSanitizer tracks them. It
    // never frees its process-wide tables, so leak detection is off.
    env: { Malloc: '1', ASAN_OPTIONS: 'detect_leaks=0' },
  },
};
const ANDROID_TARGETS = ['armv8-a+crypto', 'armv7-a', 'westmere', 'i686'];

async function listSodiumSymbols(binaryPath: string, filterFlag: string): Promise<string[]> {
  const symbols = await runCommand('nm', ['--dynamic', filterFlag, binaryPath]);
  return symbols.match(/\b(?:crypto|sodium|randombytes)_\w+/g) ?? [];
}

async function assertVaultOpensInCli(vault: HostVault | undefined, workDirectory: string) {
  assert.ok(vault, 'the host wrote no vault');
  const vaultDirectory = path.join(workDirectory, 'vault');
  const outputDirectory = path.join(workDirectory, 'output');
  const passwordPath = path.join(workDirectory, 'password');
  rmSync(workDirectory, { recursive: true, force: true });
  for (const [filePath, hex] of Object.entries(vault.fileHexByPath)) {
    mkdirSync(path.join(vaultDirectory, path.dirname(filePath)), { recursive: true });
    writeFileSync(path.join(vaultDirectory, filePath), hex, 'hex');
  }
  writeFileSync(passwordPath, vault.password);
  const runCli = (...cliArguments: string[]) =>
    runCommand('npm', ['run', '-s', 'cli', '--', ...cliArguments, '--password-file', passwordPath]);

  const expectedNames = Object.keys(vault.contentHexByName).sort();
  const items: { name: string }[] = JSON.parse(await runCli('list', vaultDirectory, '--json'));
  assert.deepEqual(items.map(({ name }) => name).sort(), expectedNames);
  await runCli('export', vaultDirectory, outputDirectory);
  assert.deepEqual(readdirSync(outputDirectory).sort(), expectedNames);
  for (const name of expectedNames) {
    const actualHex = readFileSync(path.join(outputDirectory, name), 'hex');
    assert.ok(actualHex === vault.contentHexByName[name], `exported ${name} differs`);
  }
}

export const runCheck: NativeCheck = async ({ cacheDirectory, runTest }) => {
  const libraryFlags = await prepareLibraries(cacheDirectory);
  const scriptPath = path.join(cacheDirectory, 'cases.js');
  await bundleHostScript(scriptPath);

  await Promise.all(
    Object.entries(HOST_VARIANTS).map(async ([variantName, { flags, env }]) => {
      const hostPath = path.join(cacheDirectory, variantName);
      await compileHost(hostPath, [...flags, ...libraryFlags]);
      const output = await runCommand(hostPath, [scriptPath], { env });
      assert.notEqual(output, '', `the ${variantName} host exited before its cases settled`);
      const report: HostReport = JSON.parse(output);
      for (const { title, failure } of report.results) {
        await runTest(`${title} (${variantName})`, () => assert.ok(failure === null, failure!));
      }
      await runTest(`the CLI lists and exports that vault (${variantName})`, () =>
        assertVaultOpensInCli(report.vault, `${hostPath}-cli`),
      );
    }),
  );

  await runTest(
    "each Android ABI's libsodium exports every function that the binding calls",
    async () => {
      const hostPath = path.join(cacheDirectory, 'optimized');
      const calledSymbols = await listSodiumSymbols(hostPath, '--undefined-only');
      assert.ok(calledSymbols.includes('sodium_init'), 'the binding does not call sodium_init');
      for (const target of ANDROID_TARGETS) {
        const libraryPath = `${BINDING_DIRECTORY}/libsodium/build/libsodium-android-${target}/lib/libsodium.so`;
        const exportedSymbols = await listSodiumSymbols(libraryPath, '--defined-only');
        assert.deepEqual(
          calledSymbols.filter((symbol) => !exportedSymbols.includes(symbol)),
          [],
        );
      }
    },
  );
};
