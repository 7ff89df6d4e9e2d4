/**
 * The brush of each tool. A brush has:
 * - `getNib({ pressure, tilt, speed }, size, taperScale)`, which returns the shape that touches the
 *   paper, in page units: a `radius`, and optionally `softness` (the width of its edge), `flow`
 *   (0-1), and for a chisel `axis`, `halfLength` and `halfWidth`. Stroke bounds assume that a nib
 *   never shrinks with pressure or tilt and never grows with speed.
 * - optionally `getRamps(sizePx)`, which returns up to three ramps. A pixel's alpha is their sum,
 *   each being `weight * clamp01(coverage * C + deposit * D + grain * G + offset)`, where C rises
 *   from 0 to 1 across the nib's edge, D is C times `flow`, and G is the texture. A missing factor
 *   is 0. Without ramps the alpha is C.
 * - optionally `texture`, a name from ../brushTextures.js.
 * - `blendMode`, with which the stroke meets earlier strokes.
 * - optionally `getTaperLength(size)`, the length over which `taperScale` rises from 0 to 1.
 */
import { crayon } from './crayon';
import { eraser } from './eraser';
import { fountain } from './fountain';
import { marker } from './marker';
import { monoline } from './monoline';
import { pen } from './pen';
import { pencil } from './pencil';
import { watercolour } from './watercolour';

export const BRUSHES = { pen, pencil, marker, monoline, fountain, watercolour, crayon, eraser };
