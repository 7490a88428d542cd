// expo-file-system in memory. As on Android, it will move or delete a `content://` document when
// told to. `mockDisk.serve(url, headers)` answers downloads.
export const mockDisk = { entries: new Map(), root: "file:///first", openHandles: 0 };
const { entries } = mockDisk;
const MOST_IN_MEMORY = 20e6;

export class Directory {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  create() {}
}

export class File extends Directory {
  static async downloadFileAsync(url, to, { headers, idempotent, onProgress }) {
    if (to.exists && !idempotent) throw new Error("Destination already exists");
    entries.set(to.uri, []);
    const body = mockDisk.serve(url, headers);
    entries.set(to.uri, body);
    onProgress({ bytesWritten: body.length, totalBytes: body.length });
  }
  async bytes() {
    if (this.size > MOST_IN_MEMORY) throw new Error("OutOfMemoryError");
    return new Uint8Array(entries.get(this.uri));
  }
  get exists() {
    return entries.has(this.uri);
  }
  get size() {
    return entries.get(this.uri).length;
  }
  create() {
    entries.set(this.uri, []);
  }
  delete() {
    if (!entries.delete(this.uri)) throw new Error("Unable to delete: it does not exist");
  }
  async copy(to, { overwrite } = {}) {
    if (to.exists && !overwrite) throw new Error("Destination already exists");
    entries.set(to.uri, []);
    await null;
    if (mockDisk.isFull) throw new Error("ENOSPC");
    entries.set(to.uri, [...entries.get(this.uri)]);
  }
  async move(to, options) {
    await this.copy(to, options);
    this.delete();
    this.uri = to.uri;
  }
  open(mode) {
    const bytes = entries.get(this.uri);
    mockDisk.openHandles += 1;
    return {
      offset: mode === "wa" ? bytes.length : 0,
      size: bytes.length,
      close: () => (mockDisk.openHandles -= 1),
      readBytes(count) {
        return Uint8Array.from(bytes.slice(this.offset, this.offset + count));
      },
      writeBytes(added) {
        bytes.splice(this.offset, added.length, ...added);
      },
    };
  }
}

export const Paths = {
  cache: "file:///cache",
  availableDiskSpace: 64e9,
  get document() {
    return mockDisk.root;
  },
};

export const FileMode = { ReadOnly: "r", Append: "wa" };
