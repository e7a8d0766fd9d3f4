import type { Geo } from '../../../domain/visit';
import type { Camera, FilePicker, FileStore } from './files.types';
import type { Network } from './network.types';
import type { SqlDriver } from './sql.types';
import type { DeviceViews } from './views.types';

export type Unsubscribe = () => void;

/** Calls take effect in the order in which they were made. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  /** The wall clock, which can be wrong and can jump. */
  now(): number;
  after(milliseconds: number, run: () => void): Unsubscribe;
}

export interface Random {
  uuid(): string;
  /** From 0 up to, but not including, 1. */
  fraction(): number;
}

export type LocationResult = Geo | 'refused' | 'unavailable';

export interface Notice {
  title: string;
  body: string;
  taskId?: string;
}

export interface Notifications {
  requestPermission(): Promise<boolean>;
  /** Does nothing without permission. */
  show(notice: Notice): Promise<void>;
  /** Also reports the tap that started the app. */
  onPress(listener: (taskId: string | undefined) => void): Unsubscribe;
  clear(): Promise<void>;
}

export interface Lifecycle {
  onForeground(listener: () => void): Unsubscribe;
  /** Asks the system to wake the app for a sync every 15 minutes, or to stop doing so. */
  setBackgroundSync(isWanted: boolean): Promise<void>;
  /** A newer release is ready; calling `restart` switches to it. */
  onNewRelease(listener: (restart: () => void) => void): Unsubscribe;
  /** Absent where the app cannot open the place in which permissions are changed. */
  openSettings?(): Promise<void>;
}

/** All that the app needs of the machine that it runs on. An entry point builds it. */
export interface Device {
  /** Set where the app came from its server, as in a browser. Otherwise the user types it. */
  serverAddress?: string;
  /** The user's languages as BCP 47 tags, the favourite first. */
  languages: readonly string[];
  sql: SqlDriver;
  settings: KeyValueStore;
  secrets: KeyValueStore;
  files: FileStore;
  picker: FilePicker;
  camera: Camera;
  network: Network;
  clock: Clock;
  random: Random;
  notifications: Notifications;
  lifecycle: Lifecycle;
  views: DeviceViews;
  /** Asks for permission if need be, and gives a fresh position within the time limit. */
  locate(timeLimitMs: number): Promise<LocationResult>;
  /** Hands the address to the device's own maps app, or copies it where there is none. */
  openDirections(address: string): Promise<'copied' | void>;
}
