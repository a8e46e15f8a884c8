import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { runUntilSignal } from '@pcos/server';
import { concurrently, type ConcurrentlyResult } from 'concurrently';
import { readDevelopmentOptions } from './development-options';
import { startDevelopmentServer } from './development-server';

const PREVIEW_PORT = 8081;
const PHONE_PORT = 8082;

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return external?.address ?? 'localhost';
}

function startBundlers(apiPort: number): ConcurrentlyResult {
  const env = { EXPO_OFFLINE: '1', BROWSER: 'none', EXPO_PUBLIC_API_PORT: String(apiPort) };
  const commands = [
    { name: 'preview', command: `npx expo start --web --port ${PREVIEW_PORT}` },
    { name: 'phone', command: `npx expo start --port ${PHONE_PORT}` },
  ];
  return concurrently(
    commands.map(({ name, command }) => {
      const cwd = fileURLToPath(new URL(`../${name}`, import.meta.url));
      return { name, command, cwd, env };
    }),
    { killOthersOn: ['failure', 'success'] },
  );
}

function printInstructions(serverUrl: string): void {
  console.log(`
PCOS Health Tracker is starting.

  Browser preview  http://localhost:${PREVIEW_PORT} (the first load takes a minute or two)
  Phone            Open a development build on the same network, and enter
                   http://${findNetworkAddress()}:${PHONE_PORT}
  Server           ${serverUrl} (API description at /openapi.json)

Apple and Google sign-in are simulated, and emailed codes are printed here. Ctrl-C stops everything.
`);
}

await runUntilSignal(async () => {
  const options = readDevelopmentOptions();
  const server = await startDevelopmentServer(options);
  printInstructions(server.url);

  // concurrently passes signals on to the bundlers. When they end by themselves, so does the server.
  const bundlersEnded = startBundlers(options.port)
    .result.catch(() => {
      process.exitCode = 1;
    })
    .then(() => process.emit('SIGTERM'));

  return {
    close: async () => {
      await Promise.all([bundlersEnded, server.close()]);
    },
  };
});
