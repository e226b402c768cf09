import { EventEmitter } from 'node:events';

/** The event API of Expo modules and shared objects. */
export class FakeEventEmitter {
  private readonly emitter = new EventEmitter().on('error', () => undefined);

  addListener(eventName: string, listener: (event: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emit(eventName: string, event?: object) {
    this.emitter.emit(eventName, event);
  }
}
