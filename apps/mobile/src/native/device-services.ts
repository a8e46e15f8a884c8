import { Linking, Platform } from 'react-native';
import type { Services } from '../services/services';
import { camera } from './camera';
import { compressPhoto } from './compress-photo';
import { dataFiles } from './data-files';
import { DateTimePicker } from './date-time-picker';
import { deviceLock } from './device-lock';
import { encryptedDatabaseFiles } from './encrypted-database-files';
import { getFoodCatalogue } from './food-catalogue';
import { healthConnectStore } from './health-connect-store';
import { healthKitStore } from './healthkit-store';
import { notifications } from './notifications';
import { openPhotoFiles } from './photo-files';
import { portableServices } from './portable-services';
import { secureStorage } from './secure-storage';
import { sharePdf } from './share-pdf';
import { shareText } from './share-text';

/** The adapters that need a phone and no vendor account. */
export const deviceServices = {
  ...portableServices,
  secureStorage,
  databaseFiles: encryptedDatabaseFiles,
  openPhotoFiles,
  getFoodCatalogue,
  notifications,
  healthStore: Platform.OS === 'ios' ? healthKitStore : healthConnectStore,
  deviceLock,
  camera,
  compressPhoto,
  shareText,
  sharePdf,
  dataFiles,
  openSystemSettings: () => Linking.openSettings(),
  DateTimePicker,
} satisfies Partial<Services>;
