import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { chooseLocale, createI18n } from '../../../i18n';
import type { Device } from '../device.types';
import { standardRandom } from '../standardRandom';
import { systemClock } from '../systemClock';
import { camera } from './camera';
import { files } from './files';
import { lifecycle } from './lifecycle';
import { locate, openDirections } from './location';
import { network } from './network';
import { createNotifications } from './notifications';
import { picker } from './picker';
import { secrets } from './secrets';
import { sqlDriver } from './sqlDriver';
import { CameraView } from './views/CameraView';
import { DateInput } from './views/DateInput';
import { SignaturePad } from './views/SignaturePad';

export function createPhoneDevice(): Device {
  const languages = getLocales().map(({ languageTag }) => languageTag);
  // The system's settings show this text, so it follows the system's language.
  const { t } = createI18n(chooseLocale(languages, null));

  return {
    languages,
    sql: sqlDriver,
    settings: AsyncStorage,
    secrets,
    files,
    picker,
    camera,
    network,
    clock: systemClock,
    random: standardRandom(randomUUID),
    notifications: createNotifications(t('device.notificationChannel')),
    lifecycle,
    views: { CameraView, SignaturePad, DateInput },
    locate,
    openDirections,
  };
}
