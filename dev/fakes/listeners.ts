import type { Unsubscribe } from '../../src/services/unsubscribe';

interface Listeners<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
  getCount: () => number;
}

export function createListeners<Value = void>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    getCount: () => listeners.size,
  };
}
