import './globals';

import { createJsiSodium } from '../../../src/platform/jsi-sodium';
import { sodiumContract } from '../../contracts/port-contracts';
import { type Contract } from '../../../src/lib/contracts/contract';
import type { SodiumApi } from '../../../src/ports/sodium-api';
import { bindingCases } from './binding-cases';
import { runVaultCase, type HostVault } from './vault-case';

declare function printLine(text: string): void;

export interface HostReport {
  readonly results: { readonly title: string; readonly failure: string | null }[];
  vault?: HostVault;
}

async function runCases() {
  const sodium = createJsiSodium({
    startTimer(delayMs, onElapsed) {
      const timer = setTimeout(onElapsed, delayMs);
      return () => clearTimeout(timer);
    },
  });
  const report: HostReport = { results: [] };
  const cases: Contract<SodiumApi> = {
    ...sodiumContract,
    ...bindingCases,
    async 'the vault core creates, imports, reopens and seeks'() {
      report.vault = await runVaultCase(sodium);
    },
  };
  for (const [title, runCase] of Object.entries(cases)) {
    const failure = await runCase(sodium).then(
      () => null,
      (error: Error) => `${error}\n${error.stack}`,
    );
    report.results.push({ title, failure });
  }
  printLine(JSON.stringify(report));
}

void runCases();
