import { createEmitter, type Emitter } from '../../../mobile/src/shared/services/createEmitter';

/**
 * Buffers the last value emitted without a subscriber and delivers it to the next one, like the
 * link or notification tap that launches an app.
 */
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
