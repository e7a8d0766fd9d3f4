import type { Device } from '../../src/services/device/device.types';
import type { UploadRequest } from '../../src/services/device/network.types';
import type { Switchboard } from './switchboard';

const STEPS = 10;
export const STEP_MS = 300;

/** An upload slow enough to watch. It breaks off halfway on demand, and otherwise arrives. */
export function withStagedUploads(
  device: Device,
  switchboard: Switchboard,
): Device {
  const { network, clock } = device;

  async function upload(request: UploadRequest) {
    const { slowUploads, failingUploads } = switchboard.get();
    if (!slowUploads && !failingUploads) {
      return network.upload(request);
    }
    for (let step = 1; step <= STEPS; step++) {
      await new Promise<void>(resolve => clock.after(STEP_MS, resolve));
      const isFailing = switchboard.get().failingUploads && step > STEPS / 2;
      if (isFailing || request.signal.aborted) {
        throw new Error('The upload broke off.');
      }
      request.onProgress(step / STEPS);
    }
    return network.upload({
      ...request,
      onProgress: () => request.onProgress(1),
    });
  }

  return { ...device, network: { ...network, upload } };
}
