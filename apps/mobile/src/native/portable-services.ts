import { systemClock } from '@pcos/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import type { Services } from '../services/services';
import { getDeviceLocale } from './device-locale';
import { keepScreenAwake } from './keep-screen-awake';

/** The adapters whose libraries need no native build of their own. */
export const portableServices = {
  fetch: (url, init) => fetch(url, init),
  clock: systemClock,
  createId: randomUUID,
  locale: getDeviceLocale(),
  plainStorage: AsyncStorage,
  keepScreenAwake,
  subscribeToNetworkChanges(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
  playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(noop),
} satisfies Partial<Services>;
