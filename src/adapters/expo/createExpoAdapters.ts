import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { openDatabaseSync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { startTimer } from '../timer';
import type { Adapters } from '../types';
import { registerBackgroundTask } from './backgroundTask';
import { camera } from './camera';
import { datePicker } from './datePicker';
import { subscribeToForeground } from './foreground';
import { location } from './location';
import { network } from './network';
import { photoFiles } from './photoFiles';
import { printing } from './printing';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSystemUi } from './systemUi';

const HAPTIC_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
};

export function createExpoAdapters(): Adapters {
  return {
    openDatabase: () => openDatabaseSync('tallyroute.db'),
    keyValueStorage: AsyncStorage,
    secureStorage,
    network,
    location,
    camera,
    photoFiles,
    subscribeToForeground,
    registerBackgroundTask,
    fetch: (input, init) => fetch(input, init),
    printing,
    sharing,
    datePicker,
    getCurrentTime: () => new Date(),
    startTimer,
    createUuid: randomUUID,
    getRandomNumber: Math.random,
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    systemUi: createSystemUi(),
    playHaptic: (type) => void Haptics.notificationAsync(HAPTIC_TYPES[type]).catch(console.warn),
    logError: console.error,
    defaultApiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    allowsHttp: __DEV__,
    allowsBackup: Platform.OS === 'ios', // app.json turns Android's backup off.
  };
}
