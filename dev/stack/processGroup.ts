import path from 'node:path';
import type { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { concurrently } from 'concurrently';
import { ROOT_DIRECTORY } from './environment';
import { isPortListening } from './ports';
import { findPythonBinDirectory } from './python';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export interface ProcessDefinition {
  name: string;
  /** A shell command. The server's Python and the npm packages' executables are on its PATH. */
  command: string;
  cwd?: string;
  env?: Record<string, string>;
  /** Passed as the PORT variable. The process is ready when it accepts connections there. */
  port?: number;
}

export interface ProcessGroup {
  /** Resolves, with whether all exited cleanly, once every process has exited. */
  exited: Promise<boolean>;
  waitUntilReady(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the processes together. When one exits, or on Ctrl-C, all are stopped. */
export async function startProcessGroup(
  definitions: ProcessDefinition[],
  outputStream: Writable,
): Promise<ProcessGroup> {
  const PATH = [
    await findPythonBinDirectory(),
    path.join(ROOT_DIRECTORY, 'node_modules/.bin'),
    process.env.PATH,
  ].join(path.delimiter);
  const { commands, result } = concurrently(
    definitions.map(({ port, env, ...definition }) => ({
      ...definition,
      env: { ...env, PATH, PORT: port, PYTHONUNBUFFERED: '1' },
    })),
    {
      cwd: ROOT_DIRECTORY,
      killOthersOn: ['success', 'failure'],
      outputStream,
      padPrefix: true,
      prefixColors: 'auto',
    },
  );
  const exited = result.then(
    () => true,
    () => false,
  );
  let firstExitedName: string | undefined;
  commands.forEach(command => command.close.subscribe(() => (firstExitedName ??= command.name)));

  async function waitUntilListening({ name, port }: ProcessDefinition): Promise<void> {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (port !== undefined && !(await isPortListening(port))) {
      if (firstExitedName) {
        throw new Error(`Process "${firstExitedName}" exited during start-up. See its output.`);
      }
      if (Date.now() > deadline) {
        throw new Error(`Process "${name}" did not listen within ${STARTUP_TIMEOUT_MS} ms.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  return {
    exited,
    async waitUntilReady() {
      await Promise.all(definitions.map(waitUntilListening));
    },
    async stop() {
      commands.forEach(command => command.kill('SIGTERM'));
      await exited;
    },
  };
}
