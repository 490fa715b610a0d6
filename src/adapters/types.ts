import type { ComponentType, RefCallback } from 'react';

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

export interface ViewfinderHandle {
  /** Call it only after `onReady`. The picture is temporary: pass it to `PhotoFiles.importPicture`. */
  takePictureAsync(): Promise<{ uri: string }>;
}

export interface ViewfinderProps {
  ref: RefCallback<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  /** Called when the camera cannot start. */
  onError: (error: Error) => void;
}

export interface BarcodeScannerProps extends Pick<ViewfinderProps, 'isTorchOn' | 'onError'> {
  /** Called repeatedly while a QR code or barcode is in view. */
  onScan: (text: string) => void;
}

export interface CameraAdapter {
  /** Shows no prompt. `blocked` means that only the phone's settings can grant the permission. */
  getPermission(): Promise<'granted' | 'requestable' | 'blocked'>;
  /** Shows the system's prompt if it still can, and resolves to true when the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** The back camera's live picture. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** A viewfinder that reads codes and takes no picture. */
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
}

/** One `<photoId>.jpg` for each photo, in a directory that the system never clears. */
export interface PhotoFiles {
  /** Moves a captured picture here, as a JPEG of at most MAX_PHOTO_SIDE_PX on its longer side. */
  importPicture(photoId: string, pictureUri: string): Promise<void>;
  hasPhoto(photoId: string): boolean;
  /** For display. Never store it, because the directory's path can change between launches. */
  getUri(photoId: string): string;
  /** A FormData value that is sent under the file's name. The file must exist. */
  getUploadPart(photoId: string): Blob;
  /** Milliseconds since the epoch, or null when the file does not exist. */
  getModifiedTimeMs(photoId: string): number | null;
  /** Does nothing when the file does not exist. */
  deletePhoto(photoId: string): void;
  listPhotoIds(): string[];
}

export interface PdfRequest {
  html: string;
  fileName: string;
  /** In points. */
  page: { width: number; height: number; margin: number };
}

export interface PrintingAdapter {
  /** A reduced copy of a local image as a data URI, the only form in which iOS prints one. */
  encodeImage(imageUri: string): Promise<string>;
  /** Resolves to the URI of a temporary file. */
  printToPdf(request: PdfRequest): Promise<string>;
}

/** Each method opens the system's share sheet, and also resolves when the user cancels it. */
export interface SharingAdapter {
  shareText(text: string, title: string): Promise<void>;
  sharePdf(fileUri: string, title: string): Promise<void>;
}

export interface DatePickerOptions {
  value: Date;
  maximumDate: Date;
}

export interface CalendarProps extends DatePickerOptions {
  locale: string;
  themeVariant: 'dark' | 'light';
  accentColor: string;
  onChange(date: Date): void;
}

/** Android has a system dialog, which resolves to null on cancel. iOS has a view that the app presents. */
export type DatePickerAdapter =
  | { type: 'dialog'; pickDate(options: DatePickerOptions): Promise<Date | null> }
  | { type: 'inline'; Calendar: ComponentType<CalendarProps> };

/** What the system draws around and behind the app. */
export interface SystemUiAdapter {
  /** The splash screen covers the app until this call. */
  hideSplashScreen(): void;
  /** Sets the scheme of native pickers, sheets and system bars. */
  setColorScheme(scheme: 'dark' | 'light' | 'system'): void;
  /** Sets the colour that shows behind screen transitions and the keyboard. */
  setBackgroundColor(color: string): Promise<void>;
}

/** Everything that touches the device. The entry point passes the implementations to `<App>`. */
export interface Adapters {
  openDatabase(): Database;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkAdapter;
  location: LocationAdapter;
  camera: CameraAdapter;
  photoFiles: PhotoFiles;
  /** Calls `listener` when the app returns to the foreground. Returns the function that unsubscribes. */
  subscribeToForeground(listener: () => void): () => void;
  /**
   * Has the system run `task` periodically while the app is in the background or not running.
   * Call it once, at module scope. `task` resolves to whether it succeeded.
   */
  registerBackgroundTask(task: () => Promise<boolean>): Promise<void>;
  fetch: typeof fetch;
  printing: PrintingAdapter;
  sharing: SharingAdapter;
  datePicker: DatePickerAdapter;
  getCurrentTime(): Date;
  /** Calls `callback` once, after `delayMs`. Returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
  createUuid(): string;
  /** At least 0 and below 1. */
  getRandomNumber(): number;
  /** The phone's language codes, most preferred first. */
  getLanguageCodes(): string[];
  systemUi: SystemUiAdapter;
  playHaptic(type: 'success' | 'warning'): void;
  /** Records a failure for developers. Users see a translated message instead. */
  logError(error: unknown): void;
  /** The office address that Sign-in offers first. */
  defaultApiUrl: string;
  /** False in a release build. */
  allowsHttp: boolean;
  /** Whether the system can copy the app's storage, except `secureStorage`, to another phone. */
  allowsBackup: boolean;
}
