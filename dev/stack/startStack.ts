import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Writable } from 'node:stream';
import type { StorageUrls } from './environment';
import { prepareDatabase } from './migrations';
import { buildLocalUrl } from './ports';
import {
  defineApi,
  defineMetro,
  definePreview,
  defineWorker,
  type StackMode,
} from './processDefinitions';
import { type ProcessDefinition, startProcessGroup } from './processGroup';
import { buildServerSettings } from './serverSettings';
import type { StandInService } from './standInServices';

export interface StackOptions {
  mode: StackMode;
  storageUrls: StorageUrls;
  /** The preview and Metro start only if they have a port. */
  ports: { api: number; preview?: number; metro?: number };
  standIns: (StandInService & { port: number })[];
  outputStream: Writable;
}

export interface Stack {
  /** Resolves, with whether all exited cleanly, once every process has exited. */
  exited: Promise<boolean>;
  stop(): Promise<void>;
}

function buildSettings({ storageUrls, ports, standIns }: StackOptions): Record<string, string> {
  const settings = buildServerSettings(storageUrls);
  if (ports.preview) {
    const origins = [buildLocalUrl(ports.preview), `http://localhost:${ports.preview}`];
    settings.CORS_ORIGINS = origins.join(',');
  }
  for (const { urlSetting, port, otherSettings } of standIns) {
    Object.assign(settings, { [urlSetting]: buildLocalUrl(port) }, otherSettings);
  }
  return settings;
}

function defineProcesses(options: StackOptions, temporaryDirectory: string): ProcessDefinition[] {
  const { mode, ports, standIns } = options;
  const { api, preview, metro } = ports;
  const settings = buildSettings(options);
  return [
    defineApi(mode, api, settings),
    defineWorker(settings, temporaryDirectory),
    ...standIns.map(({ name, command, port }) => ({ name, command, port })),
    ...(preview ? [definePreview(mode, { preview, api }, temporaryDirectory)] : []),
    ...(metro ? [defineMetro(metro)] : []),
  ];
}

/** Prepares the database, starts every process and resolves once they all answer. */
export async function startStack(options: StackOptions): Promise<Stack> {
  await prepareDatabase(options.storageUrls);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'classmark-'));
  const group = await startProcessGroup(
    defineProcesses(options, temporaryDirectory),
    options.outputStream,
  );

  async function stop(): Promise<void> {
    await group.stop();
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  try {
    await group.waitUntilReady();
    for (const { initialize, port } of options.standIns) {
      await initialize?.(buildLocalUrl(port));
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { exited: group.exited, stop };
}
