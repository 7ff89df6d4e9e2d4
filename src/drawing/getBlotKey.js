/** A key that changes whenever a page's blot looks different. */
import { getBlotSeed } from '../blot/blotReference';

/** `page` is a drawing or its summary. The key is safe in a file name. */
export function getBlotKey(page) {
  const { rotationDeg, flipH, flipV, blotStyle, blotLayer } = page;
  return [
    getBlotSeed(page),
    rotationDeg.toFixed(2),
    Number(flipH),
    Number(flipV),
    blotStyle.colour.slice(1),
    blotStyle.opacity.toFixed(3),
    blotStyle.mode,
    blotLayer,
  ].join('-');
}
