import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '../device.types';
import { standardRandom } from '../standardRandom';
import { systemClock } from '../systemClock';
import { createCamera } from './camera';
import { createFileStore } from './fileStore';
import { createLifecycle } from './lifecycle';
import { createLooseFiles } from './looseFiles';
import { network } from './network';
import { createNotifications } from './notifications';
import { createPicker } from './picker';
import { locate, openDirections } from './places';
import { sqlDriver } from './sql/sqlDriver';
import { createCameraView } from './views/CameraView';
import { coveredStyle } from './views/coveredStyle';
import { DateInput } from './views/DateInput';
import { PageEvents } from './views/PageEvents';
import { RefreshControl } from './views/RefreshControl';
import { SignaturePad } from './views/SignaturePad';

export function createBrowserDevice(): Device {
  const looseFiles = createLooseFiles();
  return {
    serverAddress: location.origin,
    languages: navigator.languages,
    sql: sqlDriver,
    settings: AsyncStorage,
    // A page has no keychain. The content policy keeps other scripts away from its storage.
    secrets: AsyncStorage,
    files: createFileStore(looseFiles),
    picker: createPicker(looseFiles),
    camera: createCamera(looseFiles),
    network,
    clock: systemClock,
    random: standardRandom(() => crypto.randomUUID()),
    notifications: createNotifications(),
    lifecycle: createLifecycle(),
    views: {
      CameraView: createCameraView(looseFiles),
      SignaturePad,
      DateInput,
      PageEvents,
      RefreshControl,
      coveredStyle,
    },
    locate,
    openDirections,
  };
}
