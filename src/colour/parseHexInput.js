/** Reads a hex colour as people type or paste it. */
import { colord } from 'colord';
import { normalizeTypedText } from '../text/normalizeTypedText';

const CODE_IN_TEXT = /#[0-9A-F]{6}\b/g;

/** Returns `{ colour }` as `#rrggbb`, or the user's `{ errorMessage }`. */
export function parseHexInput(text) {
  const normalizedText = normalizeTypedText(text);
  const codes = normalizedText.match(CODE_IN_TEXT) ?? [];
  if (codes.length > 1) return { errorMessage: 'Paste one hex code at a time.' };

  const digits = (codes[0] ?? normalizedText)
    .replace(/[ "';]/g, '')
    .replace(/^(?:HEX:?)?#*(?:0X)?/, '')
    // No hex digit is the letter O, so it can only be a mistyped zero.
    .replace(/O/g, '0');

  if (digits === '') return { errorMessage: 'Type a hex code, like #2F4F9E.' };
  if (/[^0-9A-F]/.test(digits)) return { errorMessage: 'A hex code uses only 0–9 and A–F.' };
  if (digits.length !== 3 && digits.length !== 6) {
    return { errorMessage: `A hex code has 6 characters, or 3. This has ${digits.length}.` };
  }
  return { colour: colord(`#${digits}`).toHex() };
}
