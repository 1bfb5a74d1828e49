import { EventEmitter } from 'node:events';

/** The event methods that Expo's native modules and shared objects have. */
export function createNativeEmitter() {
  // Unlike Expo's emitter, Node's throws on an 'error' event without a listener.
  const emitter = new EventEmitter().on('error', () => {});
  return {
    emit: (eventName, event?) => emitter.emit(eventName, event),
    listenerCount: (eventName) => emitter.listenerCount(eventName),
    removeAllListeners: (eventName) => emitter.removeAllListeners(eventName),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
}
