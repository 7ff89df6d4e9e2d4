/** The one stored form of a colour: `#rrggbb`. */
import * as v from 'valibot';

export const hexColourSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));
