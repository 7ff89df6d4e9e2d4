/** The user's wording for each `errorCode` of `parseBlotInput`. */
import { NOT_PRINTED_MESSAGE } from './getFutureBlotMessage';

const MESSAGES = {
  empty: 'Type or paste a blot number or code.',
  belowMinimum: 'Blot numbers start at 1.',
  aboveMaximum: NOT_PRINTED_MESSAGE,
  notInteger: 'Use a whole number, in digits only.',
  codePrefix: 'A code starts with R-, like R-7K2Q9.',
  codeLength: 'A code has five characters after the R-, like R-7K2Q9.',
  codeCharacter: 'Codes never use 0, 1, I, L, O or U. Check that character again.',
  ambiguous: "There's more than one number or code here. Keep just the one you want.",
  tooLong: "That's too much text. Paste just the number or code.",
  unrecognized: "That isn't a blot number or code. They look like 123 or R-7K2Q9.",
};

export function getBlotInputMessage(errorCode) {
  return MESSAGES[errorCode];
}
