import type { Unsubscribe } from './subscription';

export interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
  hasListeners(): boolean;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
    hasListeners: () => listeners.size > 0,
  };
}

/** Keeps the last value emitted without a listener, and delivers it once to the next listener. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
  const emitter = createEmitter<Value>();
  let buffer: Value[] = [];
  return {
    ...emitter,
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      buffer.splice(0).forEach(emitter.emit);
      return unsubscribe;
    },
    emit(value) {
      if (emitter.hasListeners()) {
        emitter.emit(value);
      } else {
        buffer = [value];
      }
    },
  };
}
