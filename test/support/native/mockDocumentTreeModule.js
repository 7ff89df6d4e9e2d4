/** modules/document-tree in memory, with the Kotlin module's return values. */

const EXTENSIONS = { 'application/json': '.json', 'image/jpeg': '.jpg' };

/** `documents` maps a URI to `{ name, data, modifiedAt }`. */
export const mockProvider = {};

export function resetMockProvider() {
  Object.assign(mockProvider, {
    documents: new Map(),
    error: null,
    writeError: null,
    writeCount: 0,
  });
}

function getDocuments() {
  if (mockProvider.error) throw mockProvider.error;
  return mockProvider.documents;
}

function getExistingDocument(uri) {
  if (!getDocuments().has(uri)) throw new Error(`uri ${uri} does not exist`);
  return getDocuments().get(uri);
}

function getMetadata(uri) {
  const { name, data, modifiedAt } = getExistingDocument(uri);
  return { uri, name, byteCount: data.length, modifiedAt };
}

function listMetadata(treeUri) {
  return [...getDocuments().keys()].filter((uri) => uri.startsWith(treeUri)).map(getMetadata);
}

function storeDocument(uri, name, content) {
  if (mockProvider.writeError) throw mockProvider.writeError;
  mockProvider.writeCount += 1;
  getDocuments().set(uri, {
    name,
    data: Buffer.from(content),
    modifiedAt: mockProvider.writeCount,
  });
}

export const documentTreeModule = {
  getDirectory: async (treeUri) => ({ name: treeUri.split('/').at(-2) }),
  listDocuments: async (treeUri) => listMetadata(treeUri),
  getDocument: async (uri) => getMetadata(uri),
  /** Like a cloud provider it assigns an opaque id, and like local storage it corrects a name. */
  async createDocument(treeUri, requestedName, mimeType) {
    const extension = EXTENSIONS[mimeType];
    const fileName = requestedName.endsWith(extension) ? requestedName : requestedName + extension;
    const isTaken = listMetadata(treeUri).some(({ name }) => name === fileName);
    const uri = `${treeUri}document-${mockProvider.writeCount}`;
    storeDocument(uri, isTaken ? fileName.replace('.', ' (1).') : fileName, '');
    return getMetadata(uri);
  },
  async readText(uri, maxByteCount) {
    const { data } = getExistingDocument(uri);
    return data.length > maxByteCount ? null : data.toString();
  },
  async writeText(uri, text) {
    if (typeof text !== 'string') throw new TypeError('text must be a string');
    storeDocument(uri, getExistingDocument(uri).name, text);
  },
  async writeBytes(uri, bytes) {
    if (!(bytes instanceof Uint8Array)) throw new TypeError('bytes must be a Uint8Array');
    storeDocument(uri, getExistingDocument(uri).name, bytes);
  },
  async deleteDocument(uri) {
    getExistingDocument(uri);
    getDocuments().delete(uri);
  },
};
