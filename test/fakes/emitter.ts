export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}

/** Holds the values emitted before any subscription, as the system does for events that precede the app's launch. */
export function createBufferedEmitter<Value>() {
  const emitter = createEmitter<Value>();
  const bufferedValues: Value[] = [];
  return {
    subscribe(listener: (value: Value) => void) {
      bufferedValues.splice(0).forEach((value) => listener(value));
      return emitter.subscribe(listener);
    },
    emit(value: Value) {
      if (emitter.hasListeners()) {
        emitter.emit(value);
      } else {
        bufferedValues.push(value);
      }
    },
  };
}
