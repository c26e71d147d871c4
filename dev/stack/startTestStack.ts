import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './environment';
import { buildLocalUrl, probePort } from './ports';
import { STAND_IN_SERVICES } from './standInServices';
import { startStack } from './startStack';
import { reserveTemporaryStorage } from './storage';

const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/output/logs');

export interface TestStack {
  apiUrl: string;
  /** Set only with `hasPreview`. */
  previewUrl?: string;
  /** Stops the processes and removes the databases. */
  stop(): Promise<void>;
}

/**
 * Starts the server on temporary databases and free ports, always with the stand-in services.
 * The processes' output goes to `e2e/output/logs/<name>.log`.
 */
export async function startTestStack({
  name = 'stack',
  hasPreview = false,
} = {}): Promise<TestStack> {
  const logPath = path.join(LOG_DIRECTORY, `${name}.log`);
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const storage = await reserveTemporaryStorage();
  const ports = { api: await probePort(0), preview: hasPreview ? await probePort(0) : undefined };
  const standIns = await Promise.all(
    STAND_IN_SERVICES.map(async service => ({ ...service, port: await probePort(0) })),
  );

  try {
    const outputStream = createWriteStream(logPath);
    const stack = await startStack({
      mode: 'test',
      storageUrls: storage,
      ports,
      standIns,
      outputStream,
    });
    return {
      apiUrl: buildLocalUrl(ports.api),
      previewUrl: ports.preview ? buildLocalUrl(ports.preview) : undefined,
      async stop() {
        await stack.stop();
        await storage.remove();
      },
    };
  } catch (error) {
    await storage.remove();
    throw new Error(`The test stack did not start (output in ${logPath}).\n${String(error)}`);
  }
}
