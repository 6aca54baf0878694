import { runNextTimer } from '../../host/timers';
import {
  CONNECT_FUNCTION_ID,
  MessageCodec,
  type AnyFunction,
  type CallResult,
  type HostRequest,
  type HostTask,
} from '../protocol';
import type { NodeServices } from '../start-app';

declare function printLine(text: string): void;
declare function readLine(): string | null;

const codec = new MessageCodec(callNodeFunction);
const settlersByPromiseId = new Map<number, (result: CallResult) => void>();
const tasks: HostTask[] = [];

function sendRequest<Reply>(request: HostRequest): Reply {
  printLine(codec.encodeMessage(request));
  const line = readLine();
  if (line === null) throw new Error('stdin is closed');
  return codec.decodeMessage(line);
}

function callNodeFunction(functionId: number, values: unknown[]): unknown {
  const result = sendRequest<CallResult>({ type: 'call', functionId, values });
  const { promiseId, buffers } = result;
  if (promiseId !== undefined) {
    return new Promise((resolve, reject) =>
      settlersByPromiseId.set(promiseId, ({ value, error }) =>
        error ? reject(error) : resolve(value),
      ),
    );
  }
  if (result.error) throw result.error;
  values
    .filter((value) => value instanceof Uint8Array)
    .forEach((buffer, index) => buffer.set(buffers![index]!));
  return result.value;
}

/** Runs a callback from Node, settles a promise of Node's, or runs a timer. */
function runQueuedTask(): number {
  const task = tasks.shift();
  if (!task) return runNextTimer();
  if ('functionId' in task) {
    Reflect.apply(codec.localValues[task.functionId] as AnyFunction, null, task.values);
  } else {
    settlersByPromiseId.get(task.promiseId!)!(task);
    settlersByPromiseId.delete(task.promiseId!);
  }
  return 0;
}

/** One turn of the event loop. It waits in Node, so that a task from there ends the wait. */
export function runNextTask(): number {
  const isTimerTurn = tasks.length === 0;
  const timeoutMs = runQueuedTask();
  if (isTimerTurn) tasks.push(...sendRequest<HostTask[]>({ type: 'poll', timeoutMs }));
  return 0;
}

export const nodeServices = callNodeFunction(CONNECT_FUNCTION_ID, []) as NodeServices;
