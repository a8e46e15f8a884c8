import '@expo/metro-runtime';
import { EXAMPLE_OPERATOR } from '@pcos/dev-phone/example-operator';
import { createFakeBilling } from '@pcos/dev-phone/fake-billing';
import { fakeSignInProviders } from '@pcos/dev-phone/fake-sign-in';
import { foodCatalogue } from '@pcos/foods';
import { portableServices } from '@pcos/mobile/src/native/portable-services';
import { registerApp } from '@pcos/mobile/src/register-app';
import type { Services } from '@pcos/mobile/src/services/services';
import { toast } from 'sonner-native';
import { createFakeHealthStore } from '../../test/health/fake-health-store';
import { generateHealthData } from '../../test/health/generate-health-data';
import { browserCamera } from './browser-camera';
import { browserDataFiles } from './browser-data-files';
import { browserDatabaseFiles } from './browser-database-files';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserDeviceLock } from './browser-device-lock';
import { browserNotifications } from './browser-notifications';
import { openBrowserPhotoFiles } from './browser-photo-files';
import { compressPhotoInBrowser } from './compress-photo-in-browser';
import { openPrintablePage } from './open-printable-page';
import { shareTextInBrowser } from './share-text-in-browser';
import { showPurchaseDialog } from './show-purchase-dialog';
import { simulateFault } from './simulate-fault';

// An exported preview is served by the development server itself.
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? location.port;
const apiUrl = `${location.protocol}//${location.hostname}:${apiPort}`;
const parameters = new URLSearchParams(location.search);
// Loading the page with `?store=none` shows the Paywall of an Android phone.
const hasStore = parameters.get('store') !== 'none';

const services: Services = {
  ...portableServices,
  apiUrl,
  operator: EXAMPLE_OPERATOR,
  billing: hasStore ? createFakeBilling(apiUrl, showPurchaseDialog) : null,
  signInProviders: fakeSignInProviders,
  secureStorage: portableServices.plainStorage,
  databaseFiles: browserDatabaseFiles,
  openPhotoFiles: openBrowserPhotoFiles,
  getFoodCatalogue: () => foodCatalogue,
  healthStore: createFakeHealthStore(generateHealthData(Date.now())),
  camera: browserCamera,
  notifications: browserNotifications,
  deviceLock: browserDeviceLock,
  compressPhoto: compressPhotoInBrowser,
  sharePdf: openPrintablePage,
  dataFiles: browserDataFiles,
  shareText: shareTextInBrowser,
  openSystemSettings() {
    toast("Use the browser's site settings to change this");
    return Promise.resolve();
  },
  DateTimePicker: BrowserDateTimePicker,
};

registerApp({ ...services, ...simulateFault(services, parameters.get('fault')) });
