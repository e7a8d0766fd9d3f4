import type { Unsubscribe } from './device/device.types';

export interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface Observable<Value> extends Pick<Emitter<Value>, 'subscribe'> {
  get(): Value;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createObservable<Value>(
  initial: Value,
): Observable<Value> & { set(value: Value): void } {
  const { emit, subscribe } = createEmitter<Value>();
  let current = initial;
  return {
    subscribe,
    get: () => current,
    set(value) {
      current = value;
      emit(value);
    },
  };
}
