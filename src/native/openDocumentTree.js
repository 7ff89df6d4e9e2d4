/** Files by name in one Android document tree, where a file is addressed by an opaque URI. */
import { documentTreeModule } from '../../modules/document-tree';
import { MAX_FILE_BYTE_COUNT } from '../drawing/drawingFormat';

/**
 * How long a listing is proof that a name is absent. Android has no lookup by name, and a listing
 * for each new file would make a first upload quadratic.
 */
export const LISTING_MAX_AGE_MS = 5_000;

function getVersionTag({ modifiedAt, byteCount }) {
  return `${modifiedAt}-${byteCount}`;
}

export function openDocumentTree(treeUri) {
  let documentsByName = new Map();
  let listedAtMs = -Infinity;

  async function refreshListing() {
    const documents = await documentTreeModule.listDocuments(treeUri);
    documentsByName = new Map();
    // Some providers allow duplicate names. The newest counts, as if it had replaced the others.
    for (const metadata of documents) {
      const isOlder = metadata.modifiedAt < documentsByName.get(metadata.name)?.modifiedAt;
      if (!isOlder) documentsByName.set(metadata.name, metadata);
    }
    listedAtMs = Date.now();
  }

  async function findDocumentUri(fileName) {
    const isListingRecent = Math.abs(Date.now() - listedAtMs) < LISTING_MAX_AGE_MS;
    if (!documentsByName.has(fileName) && !isListingRecent) await refreshListing();
    return documentsByName.get(fileName)?.uri;
  }

  async function createDocument(fileName) {
    // A provider appends an extension when `mimeType` does not match the name's own.
    const mimeType = fileName.endsWith('.json') ? 'application/json' : 'image/jpeg';
    const metadata = await documentTreeModule.createDocument(treeUri, fileName, mimeType);
    // A provider picks another name when a file with this one has arrived since the listing.
    if (metadata.name !== fileName) {
      listedAtMs = -Infinity;
      await documentTreeModule.deleteDocument(metadata.uri);
      throw new Error(`fileName ${fileName} was created as ${metadata.name}`);
    }
    documentsByName.set(fileName, metadata);
    return metadata.uri;
  }

  async function listFiles() {
    await refreshListing();
    return [...documentsByName.values()].map((metadata) => ({
      fileName: metadata.name,
      versionTag: getVersionTag(metadata),
      modifiedAt: metadata.modifiedAt,
    }));
  }

  async function readFile(fileName) {
    const uri = await findDocumentUri(fileName);
    if (!uri) return null;
    // Metadata first: if the file changes in between, the older tag causes another read.
    const metadata = await documentTreeModule.getDocument(uri);
    // Opening a file makes its provider download all of it.
    const isOversized = metadata.byteCount > MAX_FILE_BYTE_COUNT;
    const content = isOversized
      ? null
      : await documentTreeModule.readText(uri, MAX_FILE_BYTE_COUNT);
    return { content, versionTag: getVersionTag(metadata) };
  }

  async function writeFile(fileName, content) {
    const uri = (await findDocumentUri(fileName)) ?? (await createDocument(fileName));
    if (typeof content === 'string') await documentTreeModule.writeText(uri, content);
    else await documentTreeModule.writeBytes(uri, content);
  }

  async function removeFile(fileName) {
    const uri = await findDocumentUri(fileName);
    if (uri) await documentTreeModule.deleteDocument(uri);
    documentsByName.delete(fileName);
  }

  return { listFiles, readFile, writeFile, removeFile };
}
