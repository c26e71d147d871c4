import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { once } from 'lodash';
import { SERVER_DIRECTORY } from './environment';

const execFileAsync = promisify(execFile);

function getErrorOutput(error: unknown): string {
  const hasOutput = error instanceof Error && 'stderr' in error && error.stderr;
  return String(hasOutput || error).trim();
}

/** Asked once, because each `poetry run` takes about a second. */
const findPython = once(async (): Promise<string> => {
  const script = 'import sys, moto, psycopg; print(sys.executable)';
  try {
    const { stdout } = await execFileAsync('poetry', ['run', 'python', '-c', script], {
      cwd: SERVER_DIRECTORY,
    });
    return stdout.trim();
  } catch (error) {
    throw new Error(
      `The server's packages are not available.\n${getErrorOutput(error)}\n` +
        'Install Poetry 2 (pipx install poetry), then run: poetry -C server install',
    );
  }
});

/** Runs the server's Python in `server/` and resolves with its standard output. */
export async function runPython(args: string[], settings: Record<string, string>): Promise<string> {
  const python = await findPython();
  try {
    const { stdout } = await execFileAsync(python, args, {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...settings },
    });
    return stdout.trim();
  } catch (error) {
    throw new Error(getErrorOutput(error));
  }
}

export async function findPythonBinDirectory(): Promise<string> {
  return path.dirname(await findPython());
}
