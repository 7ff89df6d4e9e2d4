/** A palette's limits, declared once for the forms and for storage. */
import * as v from 'valibot';
import { collapseWhiteSpace, countCodePoints } from '../text/characters';

const MAX_PALETTE_NAME_LENGTH = 30;
export const MAX_PALETTE_COLOUR_COUNT = 24;

export const paletteNameSchema = v.pipe(
  v.string(),
  v.transform(collapseWhiteSpace),
  v.nonEmpty('Give your palette a name.'),
  v.check(
    (name) => countCodePoints(name) <= MAX_PALETTE_NAME_LENGTH,
    `A name can have up to ${MAX_PALETTE_NAME_LENGTH} characters.`,
  ),
);

/** Returns the user's message when `palette` has no room for another colour, else null. */
export function getCapacityError(palette) {
  if (palette.colours.length < MAX_PALETTE_COLOUR_COUNT) return null;
  return `A palette holds up to ${MAX_PALETTE_COLOUR_COUNT} colours. Remove one to make room.`;
}

/** Returns the user's message when `colour` cannot be added to `palette`, else null. */
export function getAddColourError(palette, colour) {
  if (palette.colours.includes(colour)) return 'That colour is already in this palette.';
  return getCapacityError(palette);
}
