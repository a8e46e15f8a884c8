process.env.TZ = 'UTC';
// Otherwise Expo replaces fetch and Response with stubs.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@lobehub',
  '@shopify/flash-list',
  'lucide-react-native',
  'sonner-native',
  'standard-navigation',
  'color',
  'uuid',
];

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test/app'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/app/jest-setup.cjs'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller, presets: ['babel-preset-expo'] }],
      '\\.mjs$': ['babel-jest', { caller, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, the first test of each worker compiles the whole app.
  testTimeout: 600_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
};
