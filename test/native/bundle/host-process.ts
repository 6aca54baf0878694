import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import {
  CONNECT_FUNCTION_ID,
  MessageCodec,
  type AnyFunction,
  type CallResult,
  type HostRequest,
  type HostTask,
} from './protocol';

/** A host process, whose scripts call `onConnect` and the functions that it returns. */
export class HostProcess {
  private readonly child;
  private readonly exitError: Promise<Error>;
  private readonly tasks: HostTask[] = [];
  private readonly codec = new MessageCodec((functionId, values) =>
    this.addTask({ functionId, values }),
  );
  private endPoll: (() => void) | null = null;
  private nextPromiseId = 0;

  constructor(hostPath: string, scriptPaths: readonly string[], onConnect: AnyFunction) {
    this.codec.localValues[CONNECT_FUNCTION_ID] = onConnect;
    this.child = spawn(hostPath, scriptPaths);
    let stderr = '';
    this.child.stderr.setEncoding('utf8').on('data', (text: string) => (stderr += text));
    this.child.stdin.on('error', (error) => (stderr += `stdin: ${error.message}\n`));
    this.exitError = once(this.child, 'close').then(
      ([exitCode, signal]) =>
        new Error(`the host ended with ${signal ?? `exit code ${exitCode}`}\n${stderr}`),
    );
    createInterface(this.child.stdout).on('line', (line) => {
      const request = this.codec.decodeMessage<HostRequest>(line);
      if (request.type === 'poll') this.startPoll(request.timeoutMs);
      else this.sendReply(this.callFunction(request.functionId, request.values));
    });
  }

  /** Resolves to the argument of the callback that `sendCallback` gets. Rejects if the host ends. */
  waitForCallback<Value>(sendCallback: (callback: (value: Value) => void) => void): Promise<Value> {
    return new Promise((resolve, reject) => {
      sendCallback(resolve);
      this.exitError.then(reject, reject);
    });
  }

  killProcess(): void {
    this.child.kill();
  }

  private sendReply(reply: CallResult | HostTask[]) {
    this.child.stdin.write(`${this.codec.encodeMessage(reply)}\n`);
  }

  private addTask(task: HostTask) {
    this.tasks.push(task);
    this.endPoll?.();
  }

  private startPoll(timeoutMs: number) {
    const timer = timeoutMs > 0 ? setTimeout(() => this.endPoll?.(), timeoutMs).unref() : undefined;
    this.endPoll = () => {
      clearTimeout(timer);
      this.endPoll = null;
      this.sendReply(this.tasks.splice(0));
    };
    if (timeoutMs === 0 || this.tasks.length > 0) this.endPoll();
  }

  private callFunction(functionId: number, values: unknown[]): CallResult {
    try {
      const value = Reflect.apply(this.codec.localValues[functionId] as AnyFunction, null, values);
      if (!(value instanceof Promise)) {
        return { value, buffers: values.filter((argument) => argument instanceof Uint8Array) };
      }
      const promiseId = this.nextPromiseId++;
      value.then(
        (result) => this.addTask({ promiseId, value: result }),
        (error) => this.addTask({ promiseId, error }),
      );
      return { promiseId };
    } catch (error) {
      return { error };
    }
  }
}
