import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const REQUIRED_SOURCE = '/apps/mobile/src/native/create-native-services.ts';
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|tools|bench)\/|^\/(apps|packages)\/.*(\.test\.|fake)/;

const MAX_BUNDLE_SIZE_MB = 7;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns the modules of a release bundle that are fakes, tests or other tooling. */
export function findToolingSources(sources: string[]): string[] {
  return sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
}

/** Throws unless the exported bundle holds the real adapters and no fake, within its size limit. */
export async function checkBundle(exportDirectory: string, platform: string): Promise<void> {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  if (mapName === undefined) throw new Error(`No source map in ${bundleDirectory}`);
  const mapPath = path.join(bundleDirectory, mapName);
  const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(mapPath, 'utf8')));

  // This also proves that the paths have the form that TOOLING_SOURCE_PATTERN expects.
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} bundle lacks ${REQUIRED_SOURCE}`);
  }
  const toolingSources = findToolingSources(sources);
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle holds tooling: ${toolingSources.join(', ')}`);
  }

  const sizeMb = (await stat(mapPath.replace(/\.map$/, ''))).size / 1e6;
  if (sizeMb > MAX_BUNDLE_SIZE_MB) {
    throw new Error(
      `The ${platform} bundle is ${sizeMb} MB: expected at most ${MAX_BUNDLE_SIZE_MB} MB`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, no fake, ${sizeMb.toFixed(2)} MB`);
}
