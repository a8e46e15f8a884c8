import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

interface DirectoryOptions {
  dishDirectory: string | undefined;
  plateDirectory: string | undefined;
}

function resolveDirectory(directory: string | undefined): string | undefined {
  // npm runs scripts in the repository root; INIT_CWD is the caller's working directory.
  return directory === undefined ? undefined : resolve(process.env.INIT_CWD ?? '', directory);
}

export function parseDirectoryOptions(): DirectoryOptions {
  const { values } = parseArgs({
    options: { 'dish-directory': { type: 'string' }, 'plate-directory': { type: 'string' } },
  });
  return {
    dishDirectory: resolveDirectory(values['dish-directory']),
    plateDirectory: resolveDirectory(values['plate-directory']),
  };
}

export function requireDirectoryOptions(): Record<keyof DirectoryOptions, string> {
  const { dishDirectory, plateDirectory } = parseDirectoryOptions();
  if (dishDirectory === undefined || plateDirectory === undefined) {
    throw new Error('Missing option: expected --dish-directory DIR --plate-directory DIR');
  }
  return { dishDirectory, plateDirectory };
}
