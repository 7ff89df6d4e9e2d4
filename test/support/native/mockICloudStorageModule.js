/** modules/icloud-storage in memory, with the Swift module's return values and error codes. */

export const mockContainer = {};

export function resetMockContainer() {
  Object.assign(mockContainer, {
    files: new Map(),
    accountId: 'first',
    error: null,
    isOverQuota: false,
    writeCount: 0,
  });
}

function getFiles() {
  if (mockContainer.error) throw mockContainer.error;
  return mockContainer.files;
}

function storeFile(fileName, data) {
  mockContainer.writeCount += 1;
  const { writeCount: modifiedAt, isOverQuota } = mockContainer;
  const versionTag = `${modifiedAt}-${data.length}`;
  getFiles().set(fileName, { data, fileName, versionTag, modifiedAt, isOverQuota });
}

export const iCloudStorageModule = {
  async getAccountId() {
    if (mockContainer.error?.code === 'ERR_SIGNED_OUT') throw mockContainer.error;
    return mockContainer.accountId;
  },
  listFiles: async () => [...getFiles().values()].map(({ data, ...metadata }) => metadata),
  async readFile(fileName, maxByteCount) {
    if (!getFiles().has(fileName)) return null;
    const { data, versionTag } = getFiles().get(fileName);
    return data.length > maxByteCount ? { versionTag } : { versionTag, content: data.toString() };
  },
  async writeText(fileName, text) {
    if (typeof text !== 'string') throw new TypeError('text must be a string');
    storeFile(fileName, Buffer.from(text));
  },
  async writeBytes(fileName, bytes) {
    if (!(bytes instanceof Uint8Array)) throw new TypeError('bytes must be a Uint8Array');
    storeFile(fileName, Buffer.from(bytes));
  },
  async removeFile(fileName) {
    getFiles().delete(fileName);
  },
};
