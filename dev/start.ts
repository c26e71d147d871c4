import { parseArgs } from 'node:util';
import { seedSchoolOnce } from './seed';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins';
import { getDevelopmentPorts } from './stack/developmentPorts';
import { getStorageUrls, loadEnvFile } from './stack/environment';
import { buildLocalUrl, probePort } from './stack/ports';
import { STAND_IN_SERVICES } from './stack/standInServices';
import { type StackOptions, startStack } from './stack/startStack';
import { runStorageCommand } from './stack/storage';

function buildStackOptions(hasMetro: boolean): StackOptions {
  const { api, preview, metro, firstStandIn } = getDevelopmentPorts();
  const standIns = STAND_IN_SERVICES.map((service, index) => ({
    ...service,
    port: firstStandIn + index,
  }));
  return {
    mode: 'development',
    storageUrls: getStorageUrls(),
    ports: { api, preview, ...(hasMetro && { metro }) },
    // A service whose address is set needs no stand-in.
    standIns: standIns.filter(service => !process.env[service.urlSetting]),
    outputStream: process.stdout,
  };
}

async function assertPortsAreFree({ ports, standIns }: StackOptions): Promise<void> {
  const standInPorts = standIns.map(({ name, port }) => [name, port] as const);
  for (const [name, port] of [...Object.entries(ports), ...standInPorts]) {
    await probePort(port).catch((error: unknown) => {
      throw new Error(
        `Port ${port} (${name}) is not available: ${String(error)}\n` +
          'Stop the program that uses it, or set PORT_OFFSET to move every port.',
      );
    });
  }
}

function printSummary({ ports }: StackOptions): void {
  const addresses = Object.entries(ports).map(
    ([name, port]) => `  ${name.padEnd(8)} ${buildLocalUrl(port)}`,
  );
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, displayName, role }) => `  ${email.padEnd(34)} ${displayName} (${role})`,
  );
  console.log(['\nClassmark is running. Ctrl-C stops it.', ...addresses].join('\n'));
  console.log([`\nTest logins (password: ${TEST_PASSWORD})`, ...logins, ''].join('\n'));
}

async function runDevelopmentStack(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { 'no-metro': { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  loadEnvFile();
  const options = buildStackOptions(!flags['no-metro']);
  await assertPortsAreFree(options);
  await runStorageCommand('check-redis', options.storageUrls);
  if (flags.reset) {
    await runStorageCommand('drop-database', options.storageUrls);
  }

  const stack = await startStack(options);
  try {
    await seedSchoolOnce(buildLocalUrl(options.ports.api)).catch((error: unknown) => {
      throw new Error(
        `The seed failed: ${String(error)}\n` +
          'To delete the development database and seed again, run: npm run dev -- --reset',
      );
    });
    printSummary(options);
    process.exitCode = (await stack.exited) ? 0 : 1;
  } finally {
    await stack.stop();
  }
}

runDevelopmentStack().catch((error: unknown) => {
  console.error(`\n${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
