/** Finds a text's base direction from its first letter, as Unicode's bidirectional rules do. */

// Latin to Greek Extended, kana to Hangul, and the Hebrew and Arabic presentation forms.
const LETTER_PATTERN = /[A-Za-z\u00c0-\u1fff\u3040-\ud7af\ufb1d-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function isRightToLeft(text) {
  const [firstLetter] = text.match(LETTER_PATTERN) ?? [''];
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter);
}
