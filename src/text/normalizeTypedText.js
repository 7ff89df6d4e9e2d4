/**
 * Reduces typed or pasted text to upper-case ASCII digits, letters and dashes where it has
 * equivalents. It uses tables because older Hermes versions lack Unicode property escapes.
 */
import { removeFormatCharacters } from './characters';

/** The zero of each decimal digit block in Unicode 17 that NFKC does not map to ASCII. */
const DIGIT_ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50,
  0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1946, 0x19d0, 0x1a80, 0x1a90, 0x1b50, 0x1bb0,
  0x1c40, 0x1c50, 0xa620, 0xa8d0, 0xa900, 0xa9d0, 0xa9f0, 0xaa50, 0xabf0, 0x104a0, 0x10d30, 0x10d40,
  0x11066, 0x110f0, 0x11136, 0x111d0, 0x112f0, 0x11450, 0x114d0, 0x11650, 0x116c0, 0x116d0, 0x116da,
  0x11730, 0x118e0, 0x11950, 0x11bf0, 0x11c50, 0x11d50, 0x11da0, 0x11de0, 0x11f50, 0x16130, 0x16a60,
  0x16ac0, 0x16b50, 0x16d70, 0x1e140, 0x1e2f0, 0x1e4f0, 0x1e5f1, 0x1e950,
];

/** Pairs of equally long strings: characters of another script, and what each stands for. */
const EQUIVALENT_CHARACTERS = [
  // Han numerals, written digit by digit.
  ['〇零一二三四五六七八九', '00123456789'],
  // Cyrillic and Greek capitals that look like Latin ones.
  ['АВСЕНЈКМРЅТХУ', 'ABCEHJKMPSTXY'],
  ['ΑΒΕΗΚΜΝΡΤΧΥΖ', 'ABEHKMNPTXYZ'],
  // Arabic and CJK separators, and typographic apostrophes.
  ['\u066b\u066c\u060c\u3002\u3001\u2019\u02bc', ".,,.,''"],
];

// Variation selectors and the enclosing keycap, which turn a digit into an emoji.
const EMOJI_MODIFIERS = /[\ufe00-\ufe0f]|\u20e3/g;
// Symbols, dingbats and the emoji blocks, which decorate a chat message.
const PICTOGRAPHS = /[\u2600-\u27bf\u2b00-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff]/g;
// Hyphens, dashes, minus signs, and the long-vowel mark on a Japanese keyboard's hyphen key.
const DASHES =
  /[\u02d7\u058a\u05be\u0640\u1806\u2010-\u2015\u2043\u2212\u2796\u2e3a\u2e3b\u301c\u30fc]/g;

function convertToAscii(character) {
  const codePoint = character.codePointAt(0);
  const zeroCodePoint = DIGIT_ZERO_CODE_POINTS.find(
    (candidate) => codePoint >= candidate && codePoint <= candidate + 9,
  );
  if (zeroCodePoint) return String(codePoint - zeroCodePoint);

  for (const [sourceCharacters, asciiCharacters] of EQUIVALENT_CHARACTERS) {
    const index = sourceCharacters.indexOf(character);
    if (index >= 0) return asciiCharacters[index];
  }
  return character;
}

/** Also collapses white space to single spaces and trims it. */
export function normalizeTypedText(text) {
  const convertedText = Array.from(text.normalize('NFKC').toUpperCase(), convertToAscii).join('');
  return removeFormatCharacters(convertedText)
    .replace(EMOJI_MODIFIERS, '')
    .replace(DASHES, '-')
    .replace(PICTOGRAPHS, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
