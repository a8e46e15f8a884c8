import { cp, mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import expectations from './native-project-expectations.json';
import { APP_DIRECTORY, runExpo } from './run-expo';

/** Inside the repository, so that packages resolve, and apart from a developer's own projects. */
const PROJECT_DIRECTORY = path.join(APP_DIRECTORY, '../../.cache/prebuild');
const CONFIG_INPUTS = [
  'app.json',
  'app.config.ts',
  'package.json',
  'assets',
  'src/ui/palette.json',
];

async function listProblems({
  file,
  required,
  forbidden,
}: (typeof expectations)[number]): Promise<string[]> {
  const content = await readFile(path.join(PROJECT_DIRECTORY, file), 'utf8');
  return [
    ...required.filter((text) => !content.includes(text)).map((text) => `${file} lacks ${text}`),
    ...forbidden.filter((text) => content.includes(text)).map((text) => `${file} holds ${text}`),
  ];
}

/** Generates the native projects, and throws unless their permissions and options are as intended. */
export async function checkNativeProjects(): Promise<void> {
  await rm(PROJECT_DIRECTORY, { recursive: true, force: true });
  await mkdir(PROJECT_DIRECTORY, { recursive: true });
  for (const input of CONFIG_INPUTS) {
    await cp(path.join(APP_DIRECTORY, input), path.join(PROJECT_DIRECTORY, input), {
      recursive: true,
    });
  }
  runExpo(['prebuild', '--no-install', PROJECT_DIRECTORY]);

  const problems = (await Promise.all(expectations.map(listProblems))).flat();
  if (problems.length > 0) throw new Error(`Unexpected native projects:\n${problems.join('\n')}`);
  console.log('Native projects: permissions, entitlements and options as intended');
}
