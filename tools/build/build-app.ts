import path from 'node:path';
import { checkBundle } from './check-bundle';
import { checkNativeProjects } from './check-native-projects';
import { APP_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'];
const exportDirectory = path.join(APP_DIRECTORY, 'dist');
// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// Checkouts share Metro's cache, and a cached DOM component holds the absolute path of its source.
runExpo([
  'export',
  '--clear',
  ...platformOptions,
  ...bytecodeOptions,
  '--source-maps',
  '--output-dir',
  exportDirectory,
]);
for (const platform of PLATFORMS) await checkBundle(exportDirectory, platform);
await checkNativeProjects();
