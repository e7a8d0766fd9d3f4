import type { ComponentProps } from 'react';
import { App } from '../src/app/App';
import type { Device } from '../src/services/device/device.types';
import { DevBar } from './panel/DevBar';
import { withAirplaneMode } from './standIns/airplaneMode';
import { withSampleCamera } from './standIns/sampleCamera';
import { withStagedUploads } from './standIns/stagedUploads';
import { createSwitchboard } from './standIns/switchboard';
import { withTimedEvents } from './standIns/timedEvents';

/** Each wraps the one before it, so airplane mode cuts the other stand-ins off too. */
const STAND_INS = [
  withSampleCamera,
  withStagedUploads,
  withTimedEvents,
  withAirplaneMode,
];

/** Wraps a real Device in the stand-ins, and the app in the bar that switches them. */
export function withDevTools(
  realDevice: Device,
  serverAddress = realDevice.serverAddress ?? 'http://localhost:3000',
) {
  const switchboard = createSwitchboard(realDevice.settings);
  const device = STAND_INS.reduce(
    (inner, wrap) => wrap(inner, switchboard),
    realDevice,
  );

  function DevApp({ startServices, children }: ComponentProps<typeof App>) {
    return (
      <App
        device={device}
        startServices={() => switchboard.restore().then(startServices)}
      >
        {children}
        <DevBar switchboard={switchboard} serverAddress={serverAddress} />
      </App>
    );
  }

  return { device, DevApp };
}
