import releaseConfig from '@pcos/mobile/app.json';

const APPLICATION_ID = 'com.example.pcostracker.dev';
const { expo } = releaseConfig;

export default {
  ...expo,
  name: `${expo.name} (dev)`,
  icon: '../../apps/mobile/assets/icon.png',
  ios: { ...expo.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...expo.android, package: APPLICATION_ID },
};
