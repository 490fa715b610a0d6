import { createStore } from 'zustand/vanilla';

import { createFakeCamera } from './camera';
import { MemoryDatabase } from './database';
import { createFakePhotoFiles } from './photoFiles';
import { createFakeSharing, type SharedItem } from './sharing';
import { createMemoryStorage } from './storage';
import { startTimer } from '../../src/adapters/timer';
import type { Adapters } from '../../src/adapters/types';
import type { NetworkType } from '../../src/domain/types';

export const FAKE_POSITION = { lat: 44.2227, lng: 12.0407 };

/** What a test or the preview can change about a fake device while the app runs. */
export interface DeviceConditions {
  isInForeground: boolean;
  networkType: NetworkType;
  locationAllowed: boolean;
  cameraAllowed: boolean;
  clockOffsetMs: number;
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;

/** A phone in memory. Its storage outlives a runtime, so a second `createRuntime` is an app restart. */
export async function createFakeDevice({ fetch: sendRequest = fetch, ...overrides }: Partial<Adapters> = {}) {
  const db = await MemoryDatabase.open();
  const conditions = createStore<DeviceConditions>(() => ({
    isInForeground: true,
    networkType: 'wifi',
    locationAllowed: true,
    cameraAllowed: true,
    clockOffsetMs: 0,
  }));

  const sharedItems: SharedItem[] = [];
  const scanListeners = new Set<(text: string) => void>();

  const adapters: Adapters = {
    openDatabase: () => db,
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: {
      getNetworkType: async () => conditions.getState().networkType,
      subscribe: (listener) =>
        conditions.subscribe(({ networkType }, previous) => {
          if (networkType !== previous.networkType) listener(networkType);
        }),
    },
    location: { getPosition: async () => (conditions.getState().locationAllowed ? FAKE_POSITION : null) },
    camera: createFakeCamera(() => conditions.getState().cameraAllowed, scanListeners),
    photoFiles: createFakePhotoFiles(),
    subscribeToForeground: (listener) =>
      conditions.subscribe(({ isInForeground }, previous) => {
        if (isInForeground && !previous.isInForeground) listener();
      }),
    registerBackgroundTask: async () => undefined,
    fetch: async (input, init) => {
      if (conditions.getState().networkType === 'none') throw new TypeError('fetch failed: networkType=none');
      return sendRequest(input, init);
    },
    ...createFakeSharing((item) => sharedItems.push(item)),
    datePicker: { type: 'dialog', pickDate: async ({ value }) => value },
    getCurrentTime: () => new Date(Date.now() + conditions.getState().clockOffsetMs),
    startTimer,
    createUuid: () => crypto.randomUUID(),
    getRandomNumber: Math.random,
    getLanguageCodes: () => ['en'],
    systemUi: {
      hideSplashScreen: () => undefined,
      setColorScheme: () => undefined,
      setBackgroundColor: async () => undefined,
    },
    playHaptic: () => undefined,
    logError: console.error,
    defaultApiUrl: '',
    allowsHttp: true,
    allowsBackup: true,
    ...overrides,
  };
  const scanBarcode = (text: string) => scanListeners.forEach((listener) => listener(text));
  return { adapters, conditions, scanBarcode, sharedItems };
}
