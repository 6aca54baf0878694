import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BINDING_DIRECTORY, buildHost, bundleHostScript, HOST_VARIANTS } from './build-host';
import type { HostReport } from './host/run-cases';
import type { HostVault } from './host/vault-case';
import { runCommand, type NativeCheck } from './native-check';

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
  const scriptPath = path.join(cacheDirectory, 'cases.js');
  await bundleHostScript('host/run-cases.ts', scriptPath);

  await Promise.all(
    Object.entries(HOST_VARIANTS).map(async ([variantName, { env }]) => {
      const hostPath = await buildHost(variantName as keyof typeof HOST_VARIANTS);
      const output = await runCommand(hostPath, [scriptPath], { env });
      assert.notEqual(output, '', `the ${variantName} host exited before its cases settled`);
      const report: HostReport = JSON.parse(output);
      for (const { title, failure } of report.results) {
        await runTest(`${title} (${variantName})`, () => assert.ok(failure === null, failure!));
      }
      await runTest(`the CLI lists and exports that vault (${variantName})`, () =>
        assertVaultOpensInCli(report.vault, path.join(cacheDirectory, `${variantName}-cli`)),
      );
    }),
  );

  await runTest(
    "each Android ABI's libsodium exports every function that the binding calls",
    async () => {
      const hostPath = await buildHost('optimized');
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
