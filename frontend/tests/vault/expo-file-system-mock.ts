/** The parts of expo-file-system that the files adapter uses, with the refusals of its native code. */
const contents = new Map<string, number[]>();

const listDescendants = (directoryUri: string) =>
  [...contents.keys()].filter((uri) => uri.startsWith(directoryUri));

export const FileMode = { ReadOnly: 'r', Append: 'wa', Truncate: 'wt' };

export class File {
  constructor(readonly uri: string) {}

  get exists() {
    return contents.has(this.uri);
  }

  get size() {
    return contents.get(this.uri)?.length ?? 0;
  }

  create({ intermediates = false }) {
    if (this.exists || !intermediates) throw new Error(`cannot create uri=${this.uri}`);
    contents.set(this.uri, []);
  }

  open(mode: string) {
    const bytes = this.getBytes();
    if (mode === FileMode.Truncate) bytes.length = 0;
    return {
      offset: 0,
      async readBytes(length: number) {
        return Uint8Array.from(bytes.slice(this.offset, this.offset + length));
      },
      async writeBytes(written: Uint8Array) {
        const { name } = written.constructor;
        if (name !== 'Uint8Array') throw new Error(`name=${name} is not a known typed array`);
        bytes.push(...written);
      },
      close() {},
    };
  }

  async move(destination: File, { overwrite = false }) {
    if (destination.exists && !overwrite) throw new Error(`uri=${destination.uri} already exists`);
    contents.set(destination.uri, this.getBytes());
    this.delete();
  }

  delete() {
    this.getBytes();
    contents.delete(this.uri);
  }

  private getBytes() {
    const bytes = contents.get(this.uri);
    if (!bytes) throw new Error(`uri=${this.uri} does not exist`);
    return bytes;
  }
}

export class Directory {
  readonly uri: string;

  constructor(uri: string) {
    this.uri = uri.replace(/\/?$/, '/');
  }

  get exists() {
    return listDescendants(this.uri).length > 0;
  }

  list() {
    if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
    const names = listDescendants(this.uri).map((uri) => uri.slice(this.uri.length).replace(/\/.*/, '/'));
    return [...new Set(names)].map((name) =>
      name.endsWith('/') ? new Directory(this.uri + name) : new File(this.uri + name),
    );
  }

  delete() {
    listDescendants(this.uri).forEach((uri) => contents.delete(uri));
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
  availableDiskSpace: 1024 ** 3,
  info(uri: string) {
    const isDirectory = new Directory(uri).exists;
    return { exists: isDirectory || contents.has(uri), isDirectory };
  },
};
