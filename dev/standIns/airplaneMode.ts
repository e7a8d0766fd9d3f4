import type { Device } from '../../src/services/device/device.types';
import type { Network } from '../../src/services/device/network.types';
import type { Switchboard } from './switchboard';

/** A socket's close code when the link is lost. */
const LINK_LOST = 1006;

/** Refuses new requests, and cuts off those under way and the socket. */
export function withAirplaneMode(
  device: Device,
  switchboard: Switchboard,
): Device {
  const { network: real, clock } = device;
  const isOn = () => Boolean(switchboard.get().airplaneMode);
  const onTakeOff = (cut: () => void) =>
    switchboard.subscribe(() => isOn() && cut());

  function grounded<Request extends { signal: AbortSignal }, Answer>(
    call: (request: Request) => Promise<Answer>,
  ) {
    return async (request: Request) => {
      if (isOn() || request.signal.aborted) {
        throw new Error('The request was not sent.');
      }
      const link = new AbortController();
      request.signal.addEventListener('abort', () => link.abort());
      const stopWatching = onTakeOff(() => link.abort());
      return call({ ...request, signal: link.signal }).finally(stopWatching);
    };
  }

  const network: Network = {
    send: grounded(real.send),
    upload: grounded(real.upload),
    download: grounded(real.download),

    openSocket(url, listener) {
      if (isOn()) {
        return {
          send() {},
          close: clock.after(0, () => listener.onClose(LINK_LOST)),
        };
      }
      const stopWatching = onTakeOff(() => socket.close());
      const socket = real.openSocket(url, {
        ...listener,
        onClose(code) {
          stopWatching();
          listener.onClose(code);
        },
      });
      return socket;
    },

    watchConnectivity(serverAddress, listener) {
      let isOnline = true;
      const report = () => listener(isOnline && !isOn());
      const stops = [
        switchboard.subscribe(report),
        real.watchConnectivity(serverAddress, state => {
          isOnline = state;
          report();
        }),
      ];
      return () => stops.forEach(stop => stop());
    },
  };

  return { ...device, network };
}
