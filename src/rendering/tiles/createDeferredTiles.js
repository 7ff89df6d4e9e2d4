/**
 * The tiles of a detail layer under a live stroke that is too wide to shade within a frame. The
 * page layer shows in their area until they have rendered the committed stroke.
 */
import { Skia } from '@shopify/react-native-skia';
import { createSpan, getFirstAffectedIndex, splitIntoChunks } from '../geometry/strokeChunks';
import { countSharedPoints } from './compareStrokes';

/** A frame's cost follows the nib's area on screen. */
const MAX_LIVE_NIB_WIDTH_PX = 200;

export function createDeferredTiles({ findTiles, pixelsPerUnit }) {
  const tiles = new Set();
  let deferredStroke = null;

  function isNibTooWide(stroke) {
    const lastIndex = stroke.points.length - 1;
    const { extent } = createSpan(stroke, lastIndex, lastIndex);
    return 2 * extent * pixelsPerUnit > MAX_LIVE_NIB_WIDTH_PX;
  }

  /** Returns whether the live `stroke`, which may be null, is deferred. It stays so until it ends. */
  function deferWideStroke(stroke) {
    const sharedCount = stroke ? countSharedPoints(deferredStroke, stroke) : 0;
    deferredStroke = stroke && (sharedCount > 0 || isNibTooWide(stroke)) ? stroke : null;
    if (!deferredStroke) return false;

    const changedSpans =
      sharedCount > 0
        ? [createSpan(stroke, getFirstAffectedIndex(stroke, sharedCount), stroke.points.length - 1)]
        : splitIntoChunks(stroke, 0);
    for (const tile of findTiles(changedSpans)) tiles.add(tile);
    return true;
  }

  function removeRenderedTiles() {
    for (const tile of tiles) {
      if (tile.getNextStrokeIndex() === Infinity) tiles.delete(tile);
    }
  }

  /** Returns the tiles' area in page units, or null when it is empty. The caller disposes it. */
  function createAreaPath() {
    if (tiles.size === 0) return null;
    const builder = Skia.PathBuilder.Make();
    for (const { rect } of tiles) {
      builder.addRect({
        x: rect.x / pixelsPerUnit,
        y: rect.y / pixelsPerUnit,
        width: rect.width / pixelsPerUnit,
        height: rect.height / pixelsPerUnit,
      });
    }
    const path = builder.detach();
    builder.dispose();
    return path;
  }

  return { deferWideStroke, removeRenderedTiles, createAreaPath };
}
