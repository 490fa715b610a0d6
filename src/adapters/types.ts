import type { NetworkType, Position } from '../domain/types';

export type SqlValue = string | number | null;

/** The methods of expo-sqlite's SQLiteDatabase that the app calls. */
export interface Database {
  execSync(source: string): void;
  runSync(source: string, params: SqlValue[]): { changes: number };
  getFirstSync<Row>(source: string, params: SqlValue[]): Row | null;
  getAllSync<Row>(source: string, params: SqlValue[]): Row[];
  withTransactionSync(task: () => void): void;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The methods of AsyncStorage that the app calls. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

export interface NetworkAdapter {
  getNetworkType(): Promise<NetworkType>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (networkType: NetworkType) => void): () => void;
}

export interface LocationAdapter {
  /** Resolves to null when permission is denied. It can take any time, or never settle. */
  getPosition(): Promise<Position | null>;
}

/** Everything that touches the device. The entry point passes the implementations to `<App>`. */
export interface Adapters {
  openDatabase(): Database;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkAdapter;
  location: LocationAdapter;
  fetch: typeof fetch;
  getCurrentTime(): Date;
  createUuid(): string;
  /** The phone's language codes, most preferred first. */
  getLanguageCodes(): string[];
  playHaptic(type: 'success' | 'warning'): void;
  /** Records a failure for developers. Users see a translated message instead. */
  logError(error: unknown): void;
  /** The office address that Sign-in offers first. */
  defaultApiUrl: string;
  /** False in a release build. */
  allowsHttp: boolean;
}
