import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startFakeNetwork, type FakeNetwork, type FakeNetworkOptions } from './fake-device/fakeNetwork';
import { closeServer, startServer, WILDCARD_IP } from './fake-device/httpServer';
import { DEFAULT_PROFILES } from './fake-device/profiles';

const PREVIEW_PORT = 8081;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data');

function getLanOptions(): FakeNetworkOptions {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan requires a network interface with an IPv4 address');
  return {
    discoveryHost: WILDCARD_IP,
    profiles: DEFAULT_PROFILES.map((profile) => ({ ...profile, ip: lanInterface.address })),
  };
}

async function assertPreviewPortIsFree(): Promise<void> {
  const server = createServer();
  await startServer(server, 'localhost', PREVIEW_PORT);
  await closeServer(server);
}

function printAddresses({ devices }: FakeNetwork, isLan: boolean): void {
  console.log(isLan ? '\nOpen the development build on a phone on this Wi-Fi.\n' : `\nDotcast  ${PREVIEW_URL}\n`);
  for (const { info, address, firmware } of devices) {
    const { password } = firmware.profile;
    const columns = [
      info.name.padEnd(12),
      `${address.ip}:${address.port}`,
      !isLan && `screen ${PREVIEW_URL}/device/${info.id}`,
      password && `password ${password}`,
    ];
    console.log(`  ${columns.filter(Boolean).join('  ')}`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
}

function startExpo(isLan: boolean): ChildProcess {
  const modeArguments = isLan ? ['--dev-client', '--lan'] : ['dev/preview', '--web', '--localhost'];
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', ...modeArguments, '--port', String(PREVIEW_PORT)];
  return spawn(process.execPath, expoArguments, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function describeError(error: NodeJS.ErrnoException & { port?: number }): string {
  if (error.code !== 'EADDRINUSE') return error.message;
  return `Port ${error.port} is in use. Stop the program that holds it (another "npm run dev"?) and run this again.`;
}

async function runDevelopmentServers(): Promise<void> {
  const { reset: shouldReset, lan: isLan } = parseArgs({
    options: { reset: { type: 'boolean', default: false }, lan: { type: 'boolean', default: false } },
  }).values;

  // This check comes first, so that --reset never deletes the data of a running instance.
  await assertPreviewPortIsFree();
  if (shouldReset) rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  const network = await startFakeNetwork({
    dataDirectory: DATA_DIRECTORY,
    useFixedPorts: true,
    ...(isLan ? getLanOptions() : {}),
  });

  try {
    printAddresses(network, isLan);
    const expo = startExpo(isLan);
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
    await once(expo, 'exit');
    process.exitCode = expo.exitCode ?? 0;
  } finally {
    await network.close();
  }
}

runDevelopmentServers().catch((error: Error) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
