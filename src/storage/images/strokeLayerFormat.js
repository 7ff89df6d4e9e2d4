/**
 * A square stroke layer as a sequence of PNGs, one for each horizontal strip. Skia encodes
 * synchronously, and a whole layer would hold the JavaScript thread for over ten frames.
 */
import { renderImage } from '../../rendering/renderImage';
import { forEachTimeSliced } from '../../scheduling/forEachTimeSliced';
import { decodeImage } from './decodeImage';

/** In pixels. */
const STRIP_HEIGHT = 40;
const SIGNATURE_BYTE_COUNT = 8;
/** A PNG chunk's length, type and checksum fields. */
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const CHUNK_TYPE_OFFSET = 4;
const END_CHUNK_TYPE = 0x49454e44;

function getStripOffsets(layerSize) {
  const stripCount = Math.ceil(layerSize / STRIP_HEIGHT);
  return Array.from({ length: stripCount }, (_, index) => index * STRIP_HEIGHT);
}

function joinPngs(pngs) {
  const bytes = new Uint8Array(pngs.reduce((byteCount, png) => byteCount + png.length, 0));
  let offset = 0;
  for (const png of pngs) {
    bytes.set(png, offset);
    offset += png.length;
  }
  return bytes;
}

/** Leaves out a truncated last PNG. */
function splitPngs(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const pngs = [];
  let pngOffset = 0;
  let chunkOffset = SIGNATURE_BYTE_COUNT;
  while (chunkOffset + CHUNK_OVERHEAD_BYTE_COUNT <= bytes.length) {
    const isEndChunk = view.getUint32(chunkOffset + CHUNK_TYPE_OFFSET) === END_CHUNK_TYPE;
    chunkOffset += CHUNK_OVERHEAD_BYTE_COUNT + view.getUint32(chunkOffset);
    if (isEndChunk) {
      // A copy: the native Skia.Data.fromBytes reads the whole buffer of a subarray.
      pngs.push(bytes.slice(pngOffset, chunkOffset));
      pngOffset = chunkOffset;
      chunkOffset += SIGNATURE_BYTE_COUNT;
    }
  }
  return pngs;
}

/** Resolves to the bytes, in time slices. `image` must not be disposed before then. */
export async function encodeStrokeLayer(image) {
  const stripSize = { width: image.width(), height: STRIP_HEIGHT };
  const pngs = [];
  await forEachTimeSliced(getStripOffsets(image.height()), (y) => {
    const strip = renderImage(stripSize, (canvas) => canvas.drawImage(image, 0, -y));
    pngs.push(strip.encodeToBytes());
    strip.dispose();
  });
  return joinPngs(pngs);
}

/** Returns an image that the caller disposes, or null when `bytes` are incomplete or damaged. */
export function decodeStrokeLayer(bytes) {
  const strips = splitPngs(bytes).map(decodeImage).filter(Boolean);
  if (strips.length === 0) return null;
  const size = strips[0].width();
  const offsets = getStripOffsets(size);
  try {
    if (strips.length !== offsets.length) return null;
    return renderImage({ width: size, height: size }, (canvas) =>
      strips.forEach((strip, index) => canvas.drawImage(strip, 0, offsets[index])),
    );
  } finally {
    strips.forEach((strip) => strip.dispose());
  }
}
