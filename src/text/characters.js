/** Counts, truncates and inspects text that the user typed. */
import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Soft hyphen, zero-width characters, bidirectional controls and the byte order mark.
const FORMAT_CHARACTERS = /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
// White space, control codes, Hangul fillers and the blank Braille pattern.
const BLANK_CHARACTERS = /[\s\u0000-\u001f\u007f-\u009f\u115f\u1160\u2800\u3164\uffa0]/g;
// The grapheme joiner, variation selectors and tags, which only modify another character.
const INVISIBLE_MODIFIERS = /\u034f|[\ufe00-\ufe0f]|\udb40[\udc00-\uddef]/g;

/** Length limits use this count, because `text.length` counts an emoji twice. */
export function countCodePoints(text) {
  return [...text].length;
}

/** Cuts between graphemes, so a flag, a joined emoji or an accented letter is whole or absent. */
export function truncateText(text, maxCodePointCount) {
  let truncatedText = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countCodePoints(truncatedText + grapheme) > maxCodePointCount) break;
    truncatedText += grapheme;
  }
  return truncatedText;
}

export function removeFormatCharacters(text) {
  return text.replace(FORMAT_CHARACTERS, '');
}

/** Like `text.trim()`, but also returns '' when no character of `text` is visible. */
export function trimText(text) {
  const visibleText = removeFormatCharacters(text)
    .replace(BLANK_CHARACTERS, '')
    .replace(INVISIBLE_MODIFIERS, '');
  return visibleText === '' ? '' : text.trim();
}

/** Replaces each run of white space with one space, then applies `trimText`. */
export function collapseWhiteSpace(text) {
  return trimText(text.replace(/\s+/g, ' '));
}
