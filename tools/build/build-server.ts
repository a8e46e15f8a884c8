import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type Plugin } from 'esbuild';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../apps/server', import.meta.url));
const OUTPUT_DIRECTORY = join(SERVER_DIRECTORY, 'dist');
const WORKSPACE_SCOPE = '@pcos/';

/** Workspace packages are TypeScript source, so only npm packages can be imported at run time. */
const externaliseNpmPackages: Plugin = {
  name: 'externalise-npm-packages',
  setup: (pluginBuild) => {
    pluginBuild.onResolve({ filter: /^[^.]/ }, ({ path, kind }) => {
      const isBundled = kind === 'entry-point' || path.startsWith(WORKSPACE_SCOPE);
      return isBundled ? undefined : { external: true, sideEffects: false };
    });
  },
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  absWorkingDir: SERVER_DIRECTORY,
  entryPoints: {
    main: 'src/main.ts',
    grant: 'src/grant-command.ts',
    'finish-restore': 'src/restore-command.ts',
    'inference-worker': 'src/features/recognition/inference-worker.ts',
  },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  plugins: [externaliseNpmPackages],
  logLevel: 'info',
});
await cp(join(SERVER_DIRECTORY, 'src/database/migrations'), join(OUTPUT_DIRECTORY, 'migrations'), {
  recursive: true,
});
