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

/** One `<photoId>.jpg` for each photo, in a directory that the system never clears. */
export interface PhotoFiles {
  /** Stores a captured picture as a JPEG of at most MAX_PHOTO_SIDE_PX on its longer side. */
  importPicture(photoId: string, pictureUri: string): Promise<void>;
  hasPhoto(photoId: string): boolean;
  /** For display. Never store it, because the directory's path can change between launches. */
  getUri(photoId: string): string;
  /** A FormData value that is sent under the file's name. The file must exist. */
  getUploadPart(photoId: string): Blob;
  /** Milliseconds since the epoch, or null when the file does not exist. */
  getModifiedTimeMs(photoId: string): number | null;
  /** Rejects when the file does not exist. */
  readBase64(photoId: string): Promise<string>;
  /** Does nothing when the file does not exist. */
  deletePhoto(photoId: string): void;
  listPhotoIds(): string[];
}

/** Everything that touches the device. The entry point passes the implementations to `<App>`. */
export interface Adapters {
  openDatabase(): Database;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkAdapter;
  location: LocationAdapter;
  photoFiles: PhotoFiles;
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
