/** Reads a blot number or a random code, alone or inside a pasted message. */
import { normalizeTypedText } from '../text/normalizeTypedText';
import { getBlotSeed } from './blotReference';
import { SEED_ALPHABET, SEED_BODY_LENGTH, SEED_PREFIX } from './randomSeeds';

/** Bounds the work that an accidental paste of a whole document causes. */
const MAX_INPUT_LENGTH = 2000;

// Every pattern applies to normalized text: upper case, ASCII digits, single spaces.
const ENCLOSING_PUNCTUATION = /^[ "'‘“„«「([*_`]+|[ "'”“»」)\]*_`.,!?]+$/g;
const BARE_NUMBER = /^[+-]? ?[.,]?\d[\d.,' ]*(?:E[+-]?\d+)?$/;
const BARE_CODE = /^R(?: ?[-_]+ ?| |(?=\w{5}$)|(?=\w*\d))([A-Z\d ]*)$/;
const CODE_WITHOUT_PREFIX = /^(?=.*\d)[A-Z\d]{5}$/;
const DIGITS_IN_THOUSANDS = /^[1-9]\d{0,2}(?:[.,' ]\d{3})+$/;

// Without its hyphen, a code needs a digit to differ from a word.
const CODE_IN_MESSAGE = /\bR(?:-|(?: - )?(?=\w{5}\b)(?=\w*\d))([A-Z\d]+)/g;
// A number counts only after a marker ("No. 12", "#12", "blot/12"), so a time or date does not.
const NUMBER_IN_MESSAGE =
  /(?:#|\b(?:N[OR°]\.?|NUMBER|BLOT(?:LING(?=-))?)[:/-]?) ?(-?\d\w*(?:[.,']\d+| \d{3}\b)*)/g;

function parseNumber(numberText) {
  if (numberText.startsWith('-')) return { errorCode: 'belowMinimum' };
  const unsignedText = numberText.replace(/^\+ ?/, '');
  const digits = DIGITS_IN_THOUSANDS.test(unsignedText)
    ? unsignedText.replace(/\D/g, '')
    : unsignedText;
  if (digits.includes(' ')) return { errorCode: 'ambiguous' };
  if (/\D/.test(digits)) return { errorCode: 'notInteger' };

  const blotNumber = Number(digits);
  if (blotNumber < 1) return { errorCode: 'belowMinimum' };
  return Number.isSafeInteger(blotNumber) ? { blotNumber } : { errorCode: 'aboveMaximum' };
}

function parseCodeBody(bodyText) {
  const characters = Array.from(bodyText.replace(/ /g, ''));
  if (characters.length !== SEED_BODY_LENGTH) return { errorCode: 'codeLength' };
  if (!characters.every((character) => SEED_ALPHABET.includes(character))) {
    return { errorCode: 'codeCharacter' };
  }
  return { randomSeed: SEED_PREFIX + characters.join('') };
}

/** Returns a result for every part of `input` that has the form of a number or a code. */
function parseCandidates(input) {
  if (BARE_NUMBER.test(input)) return [parseNumber(input)];
  const bareCodeMatches = BARE_CODE.test(input) ? [input.match(BARE_CODE)] : [];
  const codeMatches = [...input.matchAll(CODE_IN_MESSAGE), ...bareCodeMatches];
  const numberMatches = [...input.matchAll(NUMBER_IN_MESSAGE)];
  return [
    ...codeMatches.map(([, bodyText]) => parseCodeBody(bodyText)),
    ...numberMatches.map(([, numberText]) => parseNumber(numberText)),
  ];
}

/**
 * Returns `{ blotNumber }`, `{ randomSeed }` or `{ errorCode }`; `getBlotInputMessage` lists the
 * codes. `blotNumber` is not compared with today's number.
 */
export function parseBlotInput(text) {
  if (text.length > MAX_INPUT_LENGTH) return { errorCode: 'tooLong' };
  const normalizedText = normalizeTypedText(text);
  if (normalizedText === '') return { errorCode: 'empty' };

  const input = normalizedText.replace(ENCLOSING_PUNCTUATION, '');
  const candidates = parseCandidates(input);
  if (candidates.length === 0) {
    return { errorCode: CODE_WITHOUT_PREFIX.test(input) ? 'codePrefix' : 'unrecognized' };
  }

  const blots = candidates.filter((candidate) => !candidate.errorCode);
  if (new Set(blots.map(getBlotSeed)).size > 1) return { errorCode: 'ambiguous' };
  return blots[0] ?? candidates[0];
}
