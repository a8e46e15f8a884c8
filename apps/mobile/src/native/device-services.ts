import { Linking } from 'react-native';
import type { Services } from '../services/services';
import { compressPhoto } from './compress-photo';
import { DateTimePicker } from './date-time-picker';
import { encryptedDatabaseFiles } from './encrypted-database-files';
import { openPhotoFiles } from './photo-files';
import { portableServices } from './portable-services';
import { secureStorage } from './secure-storage';
import { shareText } from './share-text';

/** The adapters that need a phone and no vendor account. */
export const deviceServices = {
  ...portableServices,
  secureStorage,
  databaseFiles: encryptedDatabaseFiles,
  openPhotoFiles,
  compressPhoto,
  shareText,
  openSystemSettings: () => Linking.openSettings(),
  DateTimePicker,
} satisfies Partial<Services>;
