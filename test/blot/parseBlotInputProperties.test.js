/** Seeded property tests of parseBlotInput. */
import * as fc from 'fast-check';
import { formatBlotLabel, getBlotSeed } from '../../src/blot/blotReference';
import { getBlotInputMessage } from '../../src/blot/getBlotInputMessage';
import { parseBlotInput } from '../../src/blot/parseBlotInput';
import { formatNumberMessage } from '../../src/sharing/formatNumberMessage';

const RUN_OPTIONS = { seed: 372, numRuns: 2000 };
const CODE_PATTERN = /^R-[23456789ABCDEFGHJKMNPQRSTVWXYZ]{5}$/;

const blotArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 1_000_000 }).map((blotNumber) => ({ blotNumber })),
  fc.stringMatching(CODE_PATTERN).map((randomSeed) => ({ randomSeed })),
);

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'Rr-#No. ,0127KQe٣\u200f', '\ud83d', 'blot') }),
);

function isValidResult({ blotNumber, randomSeed, errorCode }) {
  if (errorCode) return Boolean(getBlotInputMessage(errorCode));
  if (randomSeed) return CODE_PATTERN.test(randomSeed);
  return Number.isSafeInteger(blotNumber) && blotNumber >= 1;
}

test('returns a valid number, code or errorCode for any text', () => {
  const property = fc.property(textArbitrary, (text) => {
    expect(isValidResult(parseBlotInput(text))).toBe(true);
  });

  fc.assert(property, RUN_OPTIONS);
});

test.each([
  ['bare value', (blot) => String(getBlotSeed(blot))],
  ['label', formatBlotLabel],
  ['"Send number" message', formatNumberMessage],
])('reads back the %s of any blot', (description, formatBlot) => {
  const property = fc.property(blotArbitrary, (blot) => {
    expect(parseBlotInput(formatBlot(blot))).toEqual(blot);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('ignores an invisible character at any index of a message', () => {
  const invisibleArbitrary = fc.constantFrom(...'\u00ad\u061c\u200b\u200e\u202b\u2066\ufeff');
  const property = fc.property(
    blotArbitrary,
    invisibleArbitrary,
    fc.nat(40),
    (blot, character, index) => {
      const message = formatNumberMessage(blot);

      expect(parseBlotInput(message.slice(0, index) + character + message.slice(index))).toEqual(
        blot,
      );
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

test.each(Intl.supportedValuesOf('numberingSystem'))('reads every %s digit', (numberingSystem) => {
  const text = new Intl.NumberFormat('en', { numberingSystem }).format(1234567890);

  expect(parseBlotInput(text)).toEqual({ blotNumber: 1234567890 });
});
