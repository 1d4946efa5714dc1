import { Emitter } from './emitter';

/** Holds a value and notifies listeners when it is replaced. */
export class ObservableValue<Value> {
  private readonly changes = new Emitter<Value>();
  readonly subscribe = this.changes.subscribe;

  constructor(private value: Value) {}

  readonly get = (): Value => this.value;

  readonly set = (value: Value): void => {
    if (Object.is(value, this.value)) return;
    this.value = value;
    this.changes.emit(value);
  };
}
