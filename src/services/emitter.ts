export type Unsubscribe = () => void;

export interface Emitter<Payload = void> {
  emit(payload: Payload): void;
  subscribe(listener: (payload: Payload) => void): Unsubscribe;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit: payload => [...listeners].forEach(listener => listener(payload)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Keeps the last payload emitted without a listener, and passes it to the next subscriber. */
export function createBufferedEmitter<Payload>(): Emitter<Payload> {
  const emitter = createEmitter<Payload>();
  let listenerCount = 0;
  let bufferedPayloads: Payload[] = [];
  return {
    emit(payload) {
      bufferedPayloads = listenerCount === 0 ? [payload] : [];
      emitter.emit(payload);
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listenerCount += 1;
      bufferedPayloads.splice(0).forEach(payload => listener(payload));
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
  };
}
