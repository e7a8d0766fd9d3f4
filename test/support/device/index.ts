import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type {
  Device,
  LocationResult,
  Notice,
} from '../../../src/services/device/device.types';
import type { LooseFile } from '../../../src/services/device/files.types';
import { standardRandom } from '../../../src/services/device/standardRandom';
import { createEmitter } from '../../../src/services/observable';
import { createTestClock, type TestClock } from './clock';
import { createTestNetwork } from './network';
import { createSqlDriver } from './sqlDriver';
import { createStorage } from './storage';

export interface TestDeviceOptions extends Partial<Device> {
  /** A second device on the same directory is the first one after a restart. */
  directory?: string;
  clock?: TestClock;
}

const Nothing = () => null;

/** A Device for Node, on real SQLite, files and sockets. A test works it through `controls`. */
export function createTestDevice({
  directory = mkdtempSync(join(tmpdir(), 'lintel-device-')),
  clock = createTestClock(),
  ...overrides
}: TestDeviceOptions = {}) {
  const storage = createStorage(directory);
  const { network, ...networkControls } = createTestNetwork(storage);
  const foreground = createEmitter();
  const newRelease = createEmitter<() => void>();
  const noticePress = createEmitter<string | undefined>();
  const filesToPick: LooseFile[] = [];

  const controls = {
    ...networkControls,
    directory,
    disk: storage.disk,
    opened: storage.opened,
    offered: storage.offered,
    looseFile: storage.looseFile,
    /** What the user will choose in the file picker. With none, they cancel. */
    pickNext(content: string | Uint8Array, name: string) {
      filesToPick.push(storage.looseFile(content, name));
    },
    cameraAccess: 'granted' as 'granted' | 'refused' | 'unavailable',
    location: { lat: 52.5, lng: 13.6, accuracyM: 8 } as LocationResult,
    notices: [] as Notice[],
    directions: [] as string[],
    settingsOpened: 0,
    hasBackgroundSync: false,
    pressNotice: noticePress.emit,
    comeToForeground: () => foreground.emit(),
    announceRelease: newRelease.emit,
    /** Removes the directory. Stop the services first. */
    destroy: () => rmSync(directory, { recursive: true, force: true }),
  };

  const device: Device = {
    languages: ['en-GB'],
    sql: createSqlDriver(join(directory, 'databases'), {
      beforeWrite: storage.checkSpace,
    }),
    settings: storage.keyValueStore('settings'),
    secrets: storage.keyValueStore('secrets'),
    files: storage.files,
    picker: { pick: async () => filesToPick.shift() },
    camera: {
      isAllowed: async () => controls.cameraAccess === 'granted',
      requestAccess: async () => controls.cameraAccess,
      shrink: async uri => uri,
    },
    network,
    clock,
    random: standardRandom(() => randomUUID()),
    notifications: {
      requestPermission: async () => true,
      async show(notice) {
        controls.notices.push(notice);
      },
      onPress: noticePress.subscribe,
      async clear() {
        controls.notices.length = 0;
      },
    },
    lifecycle: {
      onForeground: foreground.subscribe,
      onNewRelease: newRelease.subscribe,
      async setBackgroundSync(isWanted) {
        controls.hasBackgroundSync = isWanted;
      },
      async openSettings() {
        controls.settingsOpened += 1;
      },
    },
    views: { CameraView: Nothing, SignaturePad: Nothing, DateInput: Nothing },
    locate: async () => controls.location,
    async openDirections(address) {
      controls.directions.push(address);
    },
    ...overrides,
  };

  return { ...device, clock, controls };
}
