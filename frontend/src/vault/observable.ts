import type { Unsubscribe } from '../adapters/platform';

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(event: Event): void {
    [...this.listeners].forEach((listener) => listener(event));
  }
}

/** An immutable value with change notifications, shaped for `useSyncExternalStore`. */
export class Observable<Value> {
  private readonly changes = new Emitter<Value>();
  readonly subscribe = this.changes.subscribe;

  constructor(private value: Value) {}

  readonly getValue = (): Value => this.value;

  setValue(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    this.changes.emit(value);
  }
}
