import path from 'node:path';
import { SERVER_DIRECTORY } from './environment';
import { buildLocalUrl } from './ports';
import type { ProcessDefinition } from './processGroup';

/** `development` reloads on edits and is reachable from a phone; `test` does neither. */
export type StackMode = 'development' | 'test';

const API_OPTIONS: Record<StackMode, string> = {
  development: '--host 0.0.0.0 --reload --reload-dir classmark --no-access-log',
  test: '--host 127.0.0.1',
};

const PREVIEW_COMMANDS: Record<StackMode, string> = {
  development: 'vite dev/preview --port $PORT --logLevel warn',
  test:
    'vite build dev/preview --outDir "$OUTPUT_DIRECTORY" --emptyOutDir --logLevel warn && ' +
    'vite preview dev/preview --outDir "$OUTPUT_DIRECTORY" --port $PORT',
};

export function defineApi(
  mode: StackMode,
  port: number,
  settings: Record<string, string>,
): ProcessDefinition {
  return {
    name: 'api',
    command: `python -m uvicorn classmark.main:create_app --factory --port $PORT ${API_OPTIONS[mode]}`,
    cwd: SERVER_DIRECTORY,
    env: settings,
    port,
  };
}

export function defineWorker(
  settings: Record<string, string>,
  temporaryDirectory: string,
): ProcessDefinition {
  return {
    name: 'worker',
    // The jobs wait on HTTP, so threads serve them with less memory than one process each.
    command:
      'python -m celery --quiet -A classmark.worker worker --pool threads --concurrency 8 ' +
      '--beat --schedule "$SCHEDULE_PATH" --without-mingle --without-gossip',
    cwd: SERVER_DIRECTORY,
    env: { ...settings, SCHEDULE_PATH: path.join(temporaryDirectory, 'beat-schedule') },
  };
}

export function definePreview(
  mode: StackMode,
  ports: { preview: number; api: number },
  temporaryDirectory: string,
): ProcessDefinition {
  return {
    name: 'preview',
    command: PREVIEW_COMMANDS[mode],
    env: {
      OUTPUT_DIRECTORY: path.join(temporaryDirectory, 'preview'),
      VITE_API_URL: buildLocalUrl(ports.api),
      // Vite warns about TypeScript configuration in a CommonJS package, which Metro requires.
      VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
    },
    port: ports.preview,
  };
}

export function defineMetro(port: number): ProcessDefinition {
  return { name: 'metro', command: 'react-native start --port $PORT --no-interactive', port };
}
