import * as z from 'zod';
import { flushPromises, startTestApp } from './start-test-app';
import { throwIfAborted, waitUntilSettled } from '../../src/lib/abort';
import type { OperationDefinition } from '../../src/services/operations/operation-definition';
import { runResumableOperation } from '../../src/services/operations/resumable-operations';

export const NAMES = ['passport.jpg', 'will.pdf', 'scan.png'];
export const NOTE = { type: 'note', outcomeSchema: z.string() };

/** An operation that visits each name once, and waits for an abort before `blockedName`. */
export async function startOperationApp() {
  const fixture = {
    visitedNames: [] as string[],
    blockedName: 'will.pdf' as string | null,
    error: null as Error | null,
    discard: jest.fn(async () => {}),
  };
  const definition: OperationDefinition<string[], string, string> = {
    type: 'visit',
    inputSchema: z.array(z.string()),
    checkpointSchema: z.string(),
    outcomeSchema: z.string(),
    getTitle: () => 'exporting',
    async run({ input, checkpoints, saveCheckpoint, signal }) {
      for (const name of input.slice(checkpoints.length)) {
        if (name === fixture.blockedName) {
          await waitUntilSettled(new Promise(() => {}), signal);
          if (fixture.error) throw fixture.error;
        }
        throwIfAborted(signal);
        fixture.visitedNames.push(name);
        await saveCheckpoint(name);
      }
      return `visited ${checkpoints.length}`;
    },
    getStopOutcome: ({ code }) => ({ outcome: code, canContinue: true }),
    discard: fixture.discard,
  };
  const app = await startTestApp();
  app.operations.push(definition, NOTE);
  const session = await app.unlockVault();
  async function startOperation() {
    void runResumableOperation(session, definition, NAMES);
    await flushPromises();
  }
  return Object.assign(fixture, { app, session, definition, startOperation });
}
