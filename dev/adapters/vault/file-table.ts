import { clear, createStore, delMany, entries, get, promisifyRequest, set, setMany } from 'idb-keyval';

const store = createStore('nawe-preview-files', 'files');

/** Replaces IndexedDB during `runWriteBatch`. */
let batchedFiles: Map<string, File> | null = null;

export async function getFile(uri: string): Promise<File | undefined> {
  return batchedFiles ? batchedFiles.get(uri) : await get<File>(uri, store);
}

export async function setFile(uri: string, file: File): Promise<void> {
  if (batchedFiles) batchedFiles.set(uri, file);
  else await set(uri, file, store);
}

export async function deleteFiles(uris: string[]): Promise<void> {
  if (batchedFiles) for (const uri of uris) batchedFiles.delete(uri);
  else await delMany(uris, store);
}

export async function listDescendants(uri: string): Promise<string[]> {
  if (batchedFiles) return [...batchedFiles.keys()].filter((key) => key.startsWith(`${uri}/`));
  const range = IDBKeyRange.bound(`${uri}/`, `${uri}/\uffff`);
  return (await store('readonly', (files) => promisifyRequest(files.getAllKeys(range)))) as string[];
}

/** Runs `operation` on files in memory and stores them afterwards, which avoids a transaction per write. */
export async function runWriteBatch(operation: () => Promise<void>): Promise<void> {
  const files = new Map(await entries<string, File>(store));
  batchedFiles = files;
  try {
    await operation();
  } finally {
    batchedFiles = null;
    await Promise.all([clear(store), setMany([...files], store)]);
  }
}
