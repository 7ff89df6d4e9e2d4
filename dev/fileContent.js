/** Conversions of a stand-in file's content, which is a string or a Uint8Array. */

export function toBytes(content) {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export function toText(content) {
  return typeof content === 'string' ? content : new TextDecoder().decode(content);
}

export function countBytes(content) {
  return toBytes(content).length;
}
