/** The rules of a drawing's title as it is typed. */
import { MAX_TITLE_LENGTH } from './constants';

const LINE_BREAK_PATTERN = /[\t\n\v\f\r\u2028\u2029]+/g;

/** Counts code points, as the drawing's schema does. */
export function countTitleCharacters(title) {
  return [...title].length;
}

/** Returns `text` on one line and within the limit, without splitting a surrogate pair. */
export function limitTitle(text) {
  return [...text.replace(LINE_BREAK_PATTERN, ' ')].slice(0, MAX_TITLE_LENGTH).join('');
}
