import './globals';

import { createJsiSodium } from '../../../src/platform/jsi-sodium';
import { sodiumContract } from '../../contracts/sodium-contract';
import { bindingCases } from './binding-cases';

declare function printLine(text: string): void;

export interface HostReport {
  readonly results: { readonly title: string; readonly failure: string | null }[];
}

async function runCases() {
  const sodium = createJsiSodium({
    startTimer(delayMs, onElapsed) {
      const timer = setTimeout(onElapsed, delayMs);
      return () => clearTimeout(timer);
    },
  });
  const report: HostReport = { results: [] };
  for (const [title, runCase] of Object.entries({ ...sodiumContract, ...bindingCases })) {
    const failure = await runCase(sodium).then(
      () => null,
      (error: Error) => `${error}\n${error.stack}`,
    );
    report.results.push({ title, failure });
  }
  printLine(JSON.stringify(report));
}

void runCases();
