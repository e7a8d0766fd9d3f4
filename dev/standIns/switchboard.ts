import type { KeyValueStore } from '../../src/services/device/device.types';
import { createObservable } from '../../src/services/observable';

const SETTING = 'dev.switches';

export type SwitchName =
  | 'airplaneMode'
  | 'sampleCamera'
  | 'slowUploads'
  | 'failingUploads'
  | 'timedEvents';

export type Switchboard = ReturnType<typeof createSwitchboard>;

/** Which stand-ins are on. It outlasts a restart, as a phone's airplane mode does. */
export function createSwitchboard(settings: KeyValueStore) {
  const { get, set, subscribe } = createObservable<
    Partial<Record<SwitchName, boolean>>
  >({});
  return {
    get,
    subscribe,
    async restore() {
      set(JSON.parse((await settings.getItem(SETTING)) ?? '{}'));
    },
    turn(name: SwitchName, isOn: boolean) {
      set({ ...get(), [name]: isOn });
      void settings.setItem(SETTING, JSON.stringify(get()));
    },
  };
}
