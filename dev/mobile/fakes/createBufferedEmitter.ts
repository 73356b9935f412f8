import { createEmitter, type Emitter } from '../../../mobile/src/shared/services/createEmitter';

/** Keeps the latest undelivered value for the next subscriber, as a phone does at a cold start. */
export function createBufferedEmitter(): Emitter<string> {
  const emitter = createEmitter<string>();
  let undeliveredValue: string | undefined;

  return {
    emit(value) {
      undeliveredValue = value;
      emitter.emit(value);
    },
    subscribe(listener) {
      function deliverValue(value: string): void {
        undeliveredValue = undefined;
        listener(value);
      }

      if (undeliveredValue) {
        deliverValue(undeliveredValue);
      }
      return emitter.subscribe(deliverValue);
    },
  };
}
