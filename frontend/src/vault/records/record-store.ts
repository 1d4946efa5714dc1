import type { Unsubscribe } from '../../adapters/platform';
import { Emitter } from '../../runtime/emitter';
import { logError } from '../../runtime/log-error';
import { VaultError } from '../errors';
import type { VaultLock, VaultSession } from '../lock/vault-lock';
import type { RecordKind, RecordValue, StoredRecord } from './record-kind';

const CONCURRENT_READ_COUNT = 16;

export type RecordsStatus = 'locked' | 'loading' | 'ready' | 'error';

export interface RecordList<Value> {
  status: RecordsStatus;
  records: readonly Value[];
}

/** The plaintext of one session. Locking drops the whole object. */
interface RecordCache {
  status: RecordsStatus;
  records: Map<string, StoredRecord>;
  unreadableIds: Set<string>;
  lists: Map<string, RecordList<RecordValue>>;
}

function createCache(status: RecordsStatus): RecordCache {
  return { status, records: new Map(), unreadableIds: new Set(), lists: new Map() };
}

/** Typed access to the records of the open vault. */
export class RecordStore {
  readonly changes = new Emitter();
  private cache = createCache('locked');
  private loading = Promise.resolve();
  private batchCount = 0;
  private unsubscribeFromStorage: Unsubscribe | undefined;

  constructor(private readonly lock: VaultLock) {
    lock.session.subscribe(() => this.reload());
  }

  /** Decrypts the open vault's records again, or drops them if it is locked. */
  reload(): void {
    const session = this.lock.session.get();
    const cache = createCache(session ? 'loading' : 'locked');
    this.cache = cache;
    this.unsubscribeFromStorage?.();
    this.unsubscribeFromStorage = undefined;
    if (session) {
      this.loading = this.load(session, cache).then(
        () => this.setStatus(cache, 'ready'),
        (error: unknown) => {
          logError('loadRecords', error);
          this.setStatus(cache, 'error');
        },
      );
    }
    this.changes.emit();
  }

  /** Resolves with the open session once its records are decrypted. */
  async waitUntilReady(): Promise<VaultSession> {
    const { vaultId } = this.lock.getSession();
    while (this.cache.status === 'loading') await this.loading;
    const session = this.lock.getSession(vaultId);
    if (this.cache.status !== 'ready') throw new VaultError('data_damaged', 'the records failed to load');
    return session;
  }

  /** Returns the same object until a record of `kind` or the status changes. */
  getList<Value extends RecordValue>(kind: RecordKind<Value>): RecordList<Value> {
    const { status, records, lists } = this.cache;
    const cachedList = lists.get(kind.name) as RecordList<Value> | undefined;
    if (cachedList) return cachedList;
    const candidates = status === 'ready' ? [...records.values()] : [];
    const list = {
      status,
      records: candidates.flatMap((record) => (kind.isKindOf(record) ? [record.value] : [])),
    };
    lists.set(kind.name, list);
    return list;
  }

  findValue<Value extends RecordValue>(kind: RecordKind<Value>, id: string): Value | undefined {
    const record = this.cache.records.get(id);
    return record && kind.isKindOf(record) ? record.value : undefined;
  }

  getUnreadableIds(): ReadonlySet<string> {
    return this.cache.unreadableIds;
  }

  async list<Value extends RecordValue>(kind: RecordKind<Value>): Promise<readonly Value[]> {
    await this.waitUntilReady();
    return this.getList(kind).records;
  }

  /** Returns the records of every kind, for the data export. */
  async listAll(): Promise<StoredRecord[]> {
    await this.waitUntilReady();
    return [...this.cache.records.values()];
  }

  /**
   * Creates or replaces a record. Works while locked, where it writes to the primary vault unless
   * `vaultId` names another. A save that a lock triggers passes the vault that was open.
   */
  async save<Value extends RecordValue>(
    kind: RecordKind<Value>,
    value: Value,
    vaultId?: string,
  ): Promise<void> {
    if (this.cache.unreadableIds.has(value.id)) {
      throw new VaultError('data_damaged', `record id=${value.id} is unreadable and must not be overwritten`);
    }
    const storage = await this.lock.getWritableStorage(vaultId);
    await storage.saveRecord({ kind: kind.name, value });
  }

  async delete(id: string): Promise<void> {
    const { storage } = this.lock.getSession();
    await storage.waitUntilLoaded();
    await storage.deleteRecord(id);
  }

  /** Notifies listeners once after `operation`, so that a long list renders once and not per record. */
  async runBatch(operation: () => Promise<void>): Promise<void> {
    this.batchCount += 1;
    try {
      await operation();
    } finally {
      this.batchCount -= 1;
      this.changes.emit();
    }
  }

  private setStatus(cache: RecordCache, status: RecordsStatus): void {
    cache.status = status;
    cache.lists.clear();
    this.changes.emit();
  }

  private async load({ storage, decryptionKey }: VaultSession, cache: RecordCache): Promise<void> {
    // A record that changes during the load is newer than what the load reads.
    const changedIds = new Set<string>();
    this.unsubscribeFromStorage = storage.recordChanges.subscribe(({ id, record }) => {
      const kindName = (record ?? cache.records.get(id))?.kind;
      changedIds.add(id);
      if (record) cache.records.set(id, record);
      else cache.records.delete(id);
      if (kindName !== undefined) cache.lists.delete(kindName);
      if (this.batchCount === 0) this.changes.emit();
    });
    await storage.waitUntilLoaded();

    const loadRecord = async (id: string): Promise<void> => {
      try {
        const record = await storage.decryptRecord(decryptionKey, id, await storage.readRecordCiphertext(id));
        if (!changedIds.has(id)) cache.records.set(id, record);
      } catch (error) {
        if (changedIds.has(id)) return;
        cache.unreadableIds.add(id);
        logError('readRecord', error);
      }
    };
    const ids = storage.getRecordIds();
    for (let index = 0; index < ids.length && this.cache === cache; index += CONCURRENT_READ_COUNT) {
      await Promise.all(ids.slice(index, index + CONCURRENT_READ_COUNT).map(loadRecord));
    }
  }
}
