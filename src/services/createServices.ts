import type { Device } from './device/device.types';
import type { Services } from './services.types';
import { startSession } from './session/session.service';

/** Builds all that lies below the screens. Time, chance and I/O come from the Device alone. */
export async function createServices(device: Device): Promise<Services> {
  return { device, ...(await startSession(device)) };
}
