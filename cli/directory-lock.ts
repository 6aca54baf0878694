import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { constants } from 'node:fs';
import { open, realpath } from 'node:fs/promises';
import { createServer } from 'node:net';
import { runAndClose } from '../src/lib/byte-io';
import { UserFacingError } from '../src/messages/error-message';

/** From BSD's `fcntl.h`; Node does not export it. */
const O_EXLOCK = 0x20;
const SOCKET_PREFIXES: Partial<Record<NodeJS.Platform, string>> = {
  linux: '\0',
  win32: '\\\\.\\pipe\\',
};

/** The kernel releases each of these when the process ends, however it ends. */
async function acquireLock(name: string): Promise<{ close(): Promise<void> }> {
  const socketPrefix = SOCKET_PREFIXES[process.platform];
  if (!socketPrefix)
    return open(`/tmp/${name}`, constants.O_CREAT | constants.O_NONBLOCK | O_EXLOCK);
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(socketPrefix + name).unref(), 'listening');
  return { close: () => new Promise((resolve) => server.close(() => resolve())) };
}

/** Excludes other CLI processes from writing `directory`, without putting a file in it. */
export async function runWithDirectoryLock<Result>(
  directory: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const pathHash = createHash('sha256')
    .update(await realpath(directory))
    .digest('hex');
  const lock = await acquireLock(`keepstick-${pathHash}`).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE' && error.code !== 'EAGAIN') throw error;
    throw new UserFacingError(`Another Keepstick command is writing to ${directory}.`);
  });
  return runAndClose(lock, task);
}
