import type { Clock } from '@pcos/core';
import type { FoodCatalogue } from '@pcos/foods/without-data';
import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { Camera, PhotoCompressor } from './camera';
import type { DataFiles } from './data-files';
import type { DeviceLock } from './device-lock';
import type { HealthStore } from './health-store';
import type { Notifications } from './notifications';
import type { PhotoFiles } from './photo-files';
import type { SharePdf } from './share-pdf';
import type { SignInProvider } from './sign-in-provider';
import type { DatabaseFiles } from './sqlite';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface DeviceLocale {
  languageTag: string;
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: number;
  uses24HourClock: boolean;
  usesUsUnits: boolean;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything outside the app's own code. An entry point decides which adapters these are. */
export interface Services {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: Clock;
  createId: () => string;
  locale: DeviceLocale;
  signInProviders: SignInProvider[];
  /** `null` on Android, where nothing is sold. */
  billing: Billing | null;
  /** The operator's terms of use, when they replace Apple's standard licence. */
  termsUrl?: string;
  /** Who runs the server and answers for the data, as the privacy notice names them. */
  operator: { name: string; email: string };
  secureStorage: KeyValueStorage;
  /** Unencrypted, so it holds no health data. */
  plainStorage: KeyValueStorage;
  databaseFiles: DatabaseFiles;
  openPhotoFiles: (userId: string) => PhotoFiles;
  /** Reads the food table on its first call. */
  getFoodCatalogue: () => FoodCatalogue;
  notifications: Notifications;
  deviceLock: DeviceLock;
  sharePdf: SharePdf;
  dataFiles: DataFiles;
  healthStore: HealthStore;
  camera: Camera;
  compressPhoto: PhotoCompressor;
  /** Returns a function that removes the listener. */
  subscribeToNetworkChanges: (listener: () => void) => () => void;
  playHaptic: () => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** Opens the share sheet. */
  shareText: (message: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
