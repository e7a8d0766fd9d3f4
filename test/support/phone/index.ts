/**
 * A phone for the adapters to run on. Every library's own JavaScript runs; only its native
 * module is doubled, after that module's Java, Kotlin, Objective-C or Swift source.
 */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCamera } from './native/camera';
import { createDisk } from './native/disk';
import { createDocuments } from './native/documents';
import { createHttp } from './native/http';
import { createLocation } from './native/location';
import { createTray } from './native/notifee';
import { createSockets } from './native/socket';
import { createSqlite } from './native/sqlite';
import { createStorage } from './native/storage';
import { createSystem } from './native/system';
import { createTasks } from './native/tasks';

export const PLATFORMS = ['android', 'ios'] as const;

const homes: string[] = [];

afterAll(() => homes.forEach(home => rmSync(home, { recursive: true })));

export function bootPhone(os: (typeof PLATFORMS)[number]) {
  // The space makes a path differ from its URI.
  const home = mkdtempSync(join(tmpdir(), 'lintel phone-'));
  homes.push(home);
  let events;
  const host = { os, home, emit: (name, body) => events.emit(name, body) };
  const parts = {
    system: createSystem(host),
    disk: createDisk(host),
    sqlite: createSqlite(host),
    storage: createStorage(host),
    http: createHttp(host),
    sockets: createSockets(host),
    documents: createDocuments(host),
    camera: createCamera(host),
    location: createLocation(host),
    tray: createTray(host),
    tasks: createTasks(host),
  };

  /** Starts the JavaScript afresh. The native side keeps what it holds. */
  function restart() {
    jest.resetModules();
    const ReactNative = require('react-native');
    Object.assign(ReactNative.Platform, {
      OS: os,
      select: choices =>
        choices[[os, 'native', 'default'].find(key => key in choices)],
    });
    events = ReactNative.DeviceEventEmitter;
    parts.system.installGlobals();
    for (const part of Object.values(parts)) {
      Object.assign(ReactNative.NativeModules, part.modules);
      Object.assign(globalThis.expo.modules, part.expoModules);
    }
    // As in a release build: a debug build's Expo would connect to Metro.
    globalThis.__DEV__ = false;
    require('expo');
    globalThis.__DEV__ = true;
  }

  restart();
  return {
    ...parts,
    restart,
    load: (adapter: string) =>
      require(`../../../src/services/device/phone/${adapter}`),
  };
}
