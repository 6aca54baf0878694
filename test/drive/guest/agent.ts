import { createReadStream, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { runCommand } from './run-command';
import { runSetup } from './setups';
import { runScript } from './shell';
import {
  resumeWriting,
  verifyAcknowledged,
  verifyEarlierSteps,
  verifyResumed,
} from './verify-drives';

/** The serial line to the host, which `init.sh` opens. */
const HOST_DESCRIPTOR = 3;

const methods = {
  runScript,
  runSetup,
  runCommand,
  verifyAcknowledged,
  resumeWriting,
  verifyResumed,
  verifyEarlierSteps,
};
export type AgentMethods = typeof methods;

function sendReply(error: string | null) {
  writeFileSync(HOST_DESCRIPTOR, `${JSON.stringify(error)}\n`);
}

async function serveCalls() {
  sendReply(null);
  for await (const line of createInterface(createReadStream('', { fd: HOST_DESCRIPTOR }))) {
    const [name, values] = JSON.parse(line) as [keyof AgentMethods, unknown[]];
    try {
      await Reflect.apply(methods[name], null, values);
      sendReply(null);
    } catch (error) {
      sendReply((error as Error).message);
    }
  }
}

void serveCalls();
