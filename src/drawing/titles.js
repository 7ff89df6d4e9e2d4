/** The rules of a drawing's title as it is typed. */
import { truncateText } from '../text/characters';
import { MAX_TITLE_LENGTH } from './constants';

const LINE_BREAK_PATTERN = /[\t\n\v\f\r\u2028\u2029]+/g;

/** Returns `text` on one line and within the limit, which counts code points. */
export function limitTitle(text) {
  return truncateText(text.replace(LINE_BREAK_PATTERN, ' '), MAX_TITLE_LENGTH);
}
