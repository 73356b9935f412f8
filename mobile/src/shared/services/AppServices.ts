import type { Session } from '@dueleaf/domain';

import type { AddressBook } from './AddressBook';
import type { Billing } from './Billing';
import type { Subscribe } from './createEmitter';
import type { DatePicker } from './DatePicker';
import type { DeviceLock } from './DeviceLock';
import type { Camera, FilePicker, FileStore } from './files';
import type { HomeWidget } from './HomeWidget';
import type { IdentityProviders } from './IdentityProvider';
import type { PdfPrinter } from './PdfPrinter';
import type { PushService } from './PushService';
import type { RecordStore } from './RecordStore';
import type { Sharing } from './Sharing';
import type { SendRequest } from '../api/requestResult';
import type { ThemeMode } from '../theme/palette';

export interface Clock {
  getNow(): Date;
}

/** Encrypted storage for the session token and the account that it belongs to. */
export interface SessionStorage {
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  deleteSession(): Promise<void>;
}

/** Key-value storage for queued writes, preferences and other small values. */
export interface StateStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** The task that the operating system runs periodically while the app is closed. */
export interface BackgroundTask {
  register(): Promise<void>;
  unregister(): Promise<void>;
}

export interface DeviceRegion {
  /** BCP 47, without extensions. */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  currencyCode: string | null;
  /** From the device's number format setting. Null for any other character. */
  decimalSeparator: '.' | ',' | null;
  timeZone: string | null;
}

/** The dependencies that an entry point passes to `createApp`. */
export interface AppServices {
  apiUrl: string;
  appVersion: string;
  clock: Clock;
  deviceRegion: DeviceRegion;
  sessionStorage: SessionStorage;
  stateStorage: StateStorage;
  recordStore: RecordStore;
  networkMonitor: NetworkMonitor;
  DatePicker: DatePicker;
  identityProviders: IdentityProviders;
  filePicker: FilePicker;
  camera: Camera;
  fileStore: FileStore;
  pdfPrinter: PdfPrinter;
  sharing: Sharing;
  addressBook: AddressBook;
  pushService: PushService;
  deviceLock: DeviceLock;
  homeWidget: HomeWidget;
  backgroundTask: BackgroundTask;
  /** Reports each link once, starting with one that arrived while nothing was subscribed. */
  subscribeToLinks: Subscribe<string>;
  hideSplashScreen: () => void;
  /** Makes the system's dialogs and navigation bar follow the app's theme. */
  setSystemThemeMode: (themeMode: ThemeMode) => void;
  generateUuid: () => string;
  createBilling: (sendRequest: SendRequest) => Billing;
}
