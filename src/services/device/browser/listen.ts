import type { Unsubscribe } from '../device.types';

export function listen<Heard extends Event>(
  target: EventTarget,
  types: string[],
  listener: (event: Heard) => void,
): Unsubscribe {
  const controller = new AbortController();
  for (const type of types) {
    target.addEventListener(type, event => listener(event as Heard), {
      signal: controller.signal,
    });
  }
  return () => controller.abort();
}
