import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { existsSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { EVENT_SOURCE } from './common';

/** Jest resolves a library's platform files for iOS only. */
function chooseDatePickerFiles(os) {
  const folder = dirname(
    require.resolve('@react-native-community/datetimepicker'),
  );
  for (const name of [
    'DateTimePickerAndroid',
    'picker',
    'datepicker',
    'timepicker',
  ]) {
    const file = `${folder}/${name}`;
    const twin = [`${file}.${os}.js`, `${file}.js`].find(existsSync);
    jest.doMock(file, () => jest.requireActual(twin), { virtual: true });
  }
}

/** What Node has and Hermes lacks. */
function removeBuiltIns() {
  delete Array.prototype.toSorted;
  delete Intl.PluralRules;
  delete Intl.RelativeTimeFormat;
  delete Intl.ListFormat;
  delete Intl.Locale;
  delete globalThis.crypto;
}

export function createSystem({ os, emit }) {
  const system = {
    /** Android's date dialog. */
    dateDialog: jest.fn(),
    setAppState: (state: string) =>
      emit('appStateDidChange', { app_state: state }),

    installGlobals() {
      jest.dontMock('react-native/Libraries/AppState/AppState');
      chooseDatePickerFiles(os);
      removeBuiltIns();
      Object.assign(globalThis, {
        NitroModulesProxy: undefined,
        expo: {
          EventEmitter,
          NativeModule: EventEmitter,
          SharedObject: EventEmitter,
          SharedRef: EventEmitter,
          modules: {},
          getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
        },
      });
      for (const path of [
        'Network/FormData',
        'Network/XMLHttpRequest',
        'WebSocket/WebSocket',
      ]) {
        Object.defineProperty(globalThis, basename(path), {
          configurable: true,
          get: () => require(`react-native/Libraries/${path}`).default,
        });
      }
    },

    modules: {
      AppState: {
        ...EVENT_SOURCE,
        getConstants: () => ({ initialAppState: 'active' }),
        getCurrentAppState() {},
      },
      RNCSafeAreaContext: {
        getConstants: () => ({
          initialWindowMetrics: {
            frame: { x: 0, y: 0, width: 360, height: 740 },
            insets: { top: 44, right: 0, bottom: 34, left: 0 },
          },
        }),
      },
      RNCWebViewModule: {},
      RNCTimePicker: {},
      RNCDatePicker: { open: options => system.dateDialog(options) },
    },

    expoModules: {
      ExpoAsset: {},
      ExponentConstants: {},
      ExpoCrypto: { randomUUID },
      ExpoCryptoAES: { EncryptionKey: Object, SealedData: Object },
      ExpoImage: { clearMemoryCache: jest.fn(async () => true) },
      ExpoLocalization: { getLocales: () => [{ languageTag: 'en-GB' }] },
    },
  };
  return system;
}
