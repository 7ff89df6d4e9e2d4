/** The page's geometry and a drawing's limits. */

/** Side of the square page in page units. Points and brush sizes use these units. */
export const PAGE_SIZE = 1000;
export const PAGE_CENTRE = PAGE_SIZE / 2;
export const PAPER_COLOUR = '#f7f2e8';

export const FORMAT_VERSION = 1;
export const MAX_POINT_COUNT = 20_000;
export const MAX_TITLE_LENGTH = 60;
export const MIN_STROKE_SIZE = 1;
export const MAX_STROKE_SIZE = 80;

export const BLOT_MODES = ['filled', 'outline', 'faint'];
export const BLOT_LAYERS = ['below', 'above'];
