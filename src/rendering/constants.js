/** Sizes and time limits that the renderers share. */

/** Side in pixels of the stroke layer that is cached and exported. */
export const STROKE_LAYER_SIZE = 1080;

/** Background rendering yields after this long, which leaves time for a touch in every frame. */
export const SLICE_DURATION_MS = 8;

/**
 * Side of a tile in pixels. A smaller tile is cheaper to copy, upload and redraw, but every frame
 * records one command for each tile.
 */
export const TILE_SIZE = 180;
