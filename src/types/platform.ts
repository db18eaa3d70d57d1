import type { ComponentType, ReactElement } from 'react';

import type { StyleProp, ViewStyle } from 'react-native';

import type { AuthTokens, Backend } from './backend';
import type {
  DocumentPicker,
  FileStorage,
  ImageResizer,
  PhotoPicker,
  ShareSheet,
  ZipArchiver,
} from './files';
import type { MarketplaceApi } from './marketplace';
import type { Preferences } from './preferences';
import type { SqlDatabase } from './sql';

export type Unsubscribe = () => void;

export type Clock = {
  /** Epoch milliseconds. */
  now: () => number;
};

export type DeviceLocale = {
  /** BCP 47 tag, such as `de-CH`. */
  languageTag: string;
  /** ISO 4217 code of the region's currency. */
  currencyCode: string;
  /** The separator that the decimal keypad types. */
  decimalSeparator: string;
};

export type PreferenceStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  clear: () => Promise<void>;
};

export type TokenStorage = {
  loadTokens: () => Promise<AuthTokens | null>;
  saveTokens: (tokens: AuthTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
};

export type NetworkMonitor = {
  isOnline: () => Promise<boolean>;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

export type ForegroundMonitor = {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribe: (listener: () => void) => Unsubscribe;
};

export type Clipboard = { copyText: (text: string) => void };

export type ScreenWakeLock = { acquire: () => void; release: () => void };

export type SystemAppearance = {
  /** Applies the theme to what the system draws: dialogs, pickers and the navigation bar. */
  setTheme: (theme: Preferences['theme']) => void;
};

export type PagerProps = {
  /** Changing it scrolls to that page. */
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** Defaults to true. Pass false while a page handles horizontal drags itself. */
  swipeEnabled?: boolean;
  /** One keyed element per page. Each page fills the pager. */
  children: ReactElement[];
  style?: StyleProp<ViewStyle>;
};

/** The picker is open while it is mounted, and calls exactly one of the callbacks. */
export type DatePickerProps = {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

/** Everything that the app needs from the device and the network. */
export type PlatformServices = {
  database: SqlDatabase;
  preferenceStorage: PreferenceStorage;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  zipArchiver: ZipArchiver;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  screenWakeLock: ScreenWakeLock;
  systemAppearance: SystemAppearance;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
  clock: Clock;
  locale: DeviceLocale;
  /** Null in a build without a server address. */
  backend: Backend | null;
  marketplaceApi: MarketplaceApi;
  Pager: ComponentType<PagerProps>;
  DatePicker: ComponentType<DatePickerProps>;
};
