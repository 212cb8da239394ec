// An in-memory expo-file-system. Like the native module, it throws on a missing file or parent directory.
const CACHE_URI = 'file:///cache';
const DOCUMENT_URI = 'file:///documents';

/** Maps a file's URI to `{size, content, ...}`. */
export const fileEntries = new Map();
const directoryUris = new Set();

export function resetFileSystem() {
  fileEntries.clear();
  directoryUris.clear();
  directoryUris.add(CACHE_URI).add(DOCUMENT_URI);
}

function joinUri(parts) {
  return parts.map((part) => part.uri ?? part).join('/');
}

function assertExists(exists, uri) {
  if (!exists) {
    throw new Error(`${uri} does not exist`);
  }
}

function setFileEntry(uri, entry) {
  const parentUri = uri.slice(0, uri.lastIndexOf('/'));
  assertExists(directoryUris.has(parentUri), parentUri);
  fileEntries.set(uri, entry);
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) {
      throw new Error(`${this.uri} already exists`);
    }
    directoryUris.add(this.uri);
  }

  delete() {
    assertExists(directoryUris.delete(this.uri), this.uri);
    [...fileEntries.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .forEach((uri) => fileEntries.delete(uri));
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return fileEntries.has(this.uri);
  }

  get size() {
    return fileEntries.get(this.uri).size;
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) {
      throw new Error(`${this.uri} already exists`);
    }
    setFileEntry(this.uri, { content: Buffer.alloc(0) });
  }

  write(text, { encoding } = {}) {
    setFileEntry(this.uri, { content: Buffer.from(text, encoding) });
  }

  async base64() {
    assertExists(this.exists, this.uri);
    return fileEntries.get(this.uri).content.toString('base64');
  }

  async move(destination) {
    setFileEntry(destination.uri, fileEntries.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    assertExists(fileEntries.delete(this.uri), this.uri);
  }
}

export const Paths = { cache: new Directory(CACHE_URI), document: new Directory(DOCUMENT_URI) };
