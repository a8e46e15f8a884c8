import { runUntilSignal } from '@pcos/server';
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startDevelopmentServer } from '../../../dev/server/development-server';
import { withMaintenanceClient } from '../../../dev/server/postgres';
import { getServerSettings } from './server-settings';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../../dev/preview');

function exportPreview(outputDirectory: string): void {
  const options = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

// Serves the exported preview and the development server, with its own database and photos.
await runUntilSignal(async () => {
  const { port, databaseName, databaseUrl } = getServerSettings();
  const staticDirectory = path.join(PREVIEW_DIRECTORY, 'dist', String(port));
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'pcos-photos-'));
  exportPreview(staticDirectory);
  const server = await startDevelopmentServer({
    databaseUrl,
    port,
    photoDirectory,
    staticDirectory,
  });

  return {
    async close() {
      await server.close();
      await withMaintenanceClient(databaseUrl, (client) =>
        client.query(`drop database ${databaseName} with (force)`),
      );
      await Promise.all(
        [staticDirectory, photoDirectory].map((directory) => rm(directory, { recursive: true })),
      );
    },
  };
});
