/** expo-file-system in memory. As in its native source, missing parents and files throw. */
import { toBytes, toText } from '../../../dev/fileContent';

/** `files` maps a URI to `{ bytes, modifiedAt }`. */
export const mockDevice = {};

export function resetMockDevice() {
  Object.assign(mockDevice, {
    files: new Map(),
    directoryUris: new Set([Paths.document.uri, Paths.cache.uri]),
    writeCount: 0,
    pickedUri: 'content://cloud/tree/first/',
  });
}

function joinUri([root, path = '']) {
  return `${root.uri ?? root}${path}`;
}

function getExistingFile(uri) {
  if (!mockDevice.files.has(uri)) throw new Error(`uri ${uri} does not exist`);
  return mockDevice.files.get(uri);
}

function storeBytes(uri, bytes) {
  mockDevice.writeCount += 1;
  const modifiedAt = mockDevice.writeCount;
  mockDevice.files.set(uri, { bytes, modifiedAt });
}

function assertParentExists({ parentDirectory }) {
  if (!parentDirectory.exists) throw new Error(`directory ${parentDirectory.uri} does not exist`);
}

function listChildUris(directoryUri) {
  return [...mockDevice.files.keys()].filter(
    (uri) => new File(uri).parentDirectory.uri === directoryUri,
  );
}

export class Directory {
  static async pickDirectoryAsync() {
    if (mockDevice.pickedUri) return new Directory(mockDevice.pickedUri);
    throw Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  }

  constructor(...segments) {
    this.uri = joinUri(segments).replace(/\/?$/, '/');
  }

  get exists() {
    return mockDevice.directoryUris.has(this.uri);
  }

  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error(`directory ${this.uri} already exists`);
    mockDevice.directoryUris.add(this.uri);
  }
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return mockDevice.files.has(this.uri);
  }

  get parentDirectory() {
    return new Directory(this.uri.replace(/[^/]+$/, ''));
  }

  info() {
    if (!this.exists) return { exists: false };
    const { bytes, modifiedAt } = getExistingFile(this.uri);
    return { exists: true, size: bytes.length, modificationTime: modifiedAt };
  }

  async bytes() {
    return getExistingFile(this.uri).bytes;
  }

  async text() {
    return toText(await this.bytes());
  }

  write(content) {
    assertParentExists(this);
    storeBytes(this.uri, toBytes(content));
  }

  async move(target, { overwrite } = {}) {
    assertParentExists(target);
    if (target.exists && !overwrite) throw new Error(`target ${target.uri} already exists`);
    mockDevice.files.set(target.uri, getExistingFile(this.uri));
    this.delete();
  }

  delete() {
    getExistingFile(this.uri);
    mockDevice.files.delete(this.uri);
  }
}

export const Paths = {
  document: new Directory('file:///app/documents'),
  cache: new Directory('file:///app/cache'),
};

/** From expo-file-system/legacy. */
export async function readDirectoryAsync(directoryUri) {
  if (!new Directory(directoryUri).exists) throw new Error(`${directoryUri} does not exist`);
  return listChildUris(directoryUri).map((uri) => uri.slice(directoryUri.length));
}
