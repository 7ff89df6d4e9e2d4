/** Reads the PNG files of the image caches. A failure is only ever a cache miss. */
import { Skia } from '@shopify/react-native-skia';

const SIGNATURE_BYTE_COUNT = 8;
/** A chunk's length, type and checksum fields. */
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const CHUNK_TYPE_OFFSET = 4;
const END_CHUNK_TYPE = 0x49454e44;

// Skia decodes a truncated PNG without an error, leaving the missing rows blank.
function isCompletePng(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = SIGNATURE_BYTE_COUNT;
  while (offset + CHUNK_OVERHEAD_BYTE_COUNT <= bytes.length) {
    if (view.getUint32(offset + CHUNK_TYPE_OFFSET) === END_CHUNK_TYPE) return true;
    offset += CHUNK_OVERHEAD_BYTE_COUNT + view.getUint32(offset);
  }
  return false;
}

/** Returns null when the file is missing, unreadable or incomplete. */
export async function readPngFile(directory, path) {
  const bytes = await directory.readBytes(path).catch(() => null);
  return bytes && isCompletePng(bytes) ? bytes : null;
}

/** Returns an image that the caller disposes, or null when `bytes` do not decode. */
export function decodePng(bytes) {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}
