import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { SetupError } from './setupError';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Starts a process in the project's directory, and terminates it when this process exits. */
export async function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions,
): Promise<ChildProcess> {
  const child = spawn(command, args, { cwd: PROJECT_DIRECTORY, ...options });
  await once(child, 'spawn').catch((error: Error) => {
    throw new SetupError(`Cannot run ${command} (${error.message}): install it and add it to PATH.`);
  });
  const terminateChild = () => child.kill();
  process.once('exit', terminateChild);
  child.once('exit', () => process.off('exit', terminateChild));
  return child;
}

/** Rejects unless the process exits with code 0. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  await waitForExit(child);
  if (child.exitCode !== 0) {
    throw new SetupError(`"${child.spawnargs.join(' ')}" exited with ${child.exitCode ?? child.signalCode}.`);
  }
}

export async function waitForExit(child: ChildProcess): Promise<void> {
  if (isRunning(child)) await once(child, 'exit');
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill();
  await waitForExit(child);
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}
