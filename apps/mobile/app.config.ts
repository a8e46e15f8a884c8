import type { ConfigContext, ExpoConfig } from 'expo/config';
import palette from './src/ui/palette.json';

/** What the server stores, as the privacy notice lists it, in the categories of Apple's manifest. */
const COLLECTED_DATA_TYPES = [
  'UserID',
  'EmailAddress',
  'Name',
  'Health',
  'Fitness',
  'SensitiveInfo',
  'PhotosorVideos',
  'OtherUserContent',
  'PurchaseHistory',
];

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

function readSetting(name: string): string {
  const value: unknown = process.env[name];
  if (typeof value !== 'string' || value === '') {
    throw new Error(`Missing environment variable ${name}: see docs/phone-builds.md`);
  }
  return value;
}

function readApiUrl(): URL {
  const value = readSetting('API_URL');
  const url = new URL(value);
  if (url.protocol !== 'https:' || url.origin !== value) {
    throw new Error(`Invalid API_URL "${value}": expected an HTTPS origin with no trailing slash`);
  }
  return url;
}

/** Adds the operator's identifiers and the artwork to app.json, which the development app shares. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const applicationId = readSetting('APPLICATION_ID');
  const iosClientId = readSetting('GOOGLE_IOS_CLIENT_ID');
  const { origin: apiUrl, hostname: inviteHost } = readApiUrl();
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
      privacyManifests: PRIVACY_MANIFEST,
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
      // `eas init` stores the project ID in the `extra` of app.json.
      ...config.extra,
      apiUrl,
      operator: { name: readSetting('OPERATOR_NAME'), email: readSetting('OPERATOR_EMAIL') },
      ...(process.env.TERMS_URL ? { termsUrl: readSetting('TERMS_URL') } : {}),
      googleClientIds: { webClientId: readSetting('GOOGLE_WEB_CLIENT_ID'), iosClientId },
    },
  };
}
