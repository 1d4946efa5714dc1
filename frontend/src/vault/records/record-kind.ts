export interface RecordValue {
  /** A UUID, unique among all kinds. */
  id: string;
}

export interface StoredRecord {
  kind: string;
  value: RecordValue;
}

export interface RecordKind<Value extends RecordValue> {
  name: string;
  isKindOf(record: StoredRecord): record is { kind: string; value: Value };
}

/** `name` is stored in every record of this kind, so it never changes. `Value` must survive JSON. */
export function defineRecordKind<Value extends RecordValue>(name: string): RecordKind<Value> {
  return { name, isKindOf: (record): record is { kind: string; value: Value } => record.kind === name };
}
