import type { ConfigContext, ExpoConfig } from 'expo/config';
import palette from './src/ui/palette.json';

function readSetting(name: string): string {
  const value: unknown = process.env[name];
  if (typeof value !== 'string' || value === '') {
    throw new Error(`Missing environment variable ${name}: see docs/phone-builds.md`);
  }
  return value;
}

/** Adds the operator's identifiers and the artwork to app.json, which the development app shares. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const applicationId = readSetting('APPLICATION_ID');
  const iosClientId = readSetting('GOOGLE_IOS_CLIENT_ID');
  const inviteHost = new URL(readSetting('API_URL')).hostname;
  const splashScreen = {
    image: './assets/splash-light.png',
    imageWidth: 140,
    backgroundColor: palette.light.background,
    dark: { image: './assets/splash-dark.png', backgroundColor: palette.dark.background },
  };
  return {
    ...config,
    icon: './assets/icon.png',
    ios: {
      ...config.ios,
      bundleIdentifier: applicationId,
      usesAppleSignIn: true,
      associatedDomains: [`applinks:${inviteHost}`],
    },
    android: {
      ...config.android,
      package: applicationId,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: inviteHost, pathPrefix: '/invite/' }],
        },
      ],
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: palette.light.primary,
      },
    },
    plugins: [
      ...(config.plugins ?? []),
      'expo-apple-authentication',
      ['expo-notifications', { icon: './assets/adaptive-icon.png', color: palette.light.primary }],
      ['expo-splash-screen', splashScreen],
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: iosClientId.split('.').reverse().join('.') },
      ],
    ],
    extra: {
      apiUrl: readSetting('API_URL'),
      ...(process.env.TERMS_URL ? { termsUrl: readSetting('TERMS_URL') } : {}),
      googleClientIds: { webClientId: readSetting('GOOGLE_WEB_CLIENT_ID'), iosClientId },
    },
  };
}
