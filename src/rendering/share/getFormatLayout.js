/** Where each part of a shared drawing goes, in pixels, for each of the four formats. */

/** In the order that the Share sheet offers them. */
export const SHARE_FORMATS = {
  square: { label: 'Square', width: 1080, height: 1080 },
  feed: { label: 'Feed', width: 1080, height: 1350 },
  story: { label: 'Story', width: 1080, height: 1920 },
  pair: { label: 'Before & after', width: 2160, height: 1080 },
};

/** Story apps put the account's name over the top band and a reply field over the bottom one. */
export const STORY_COVERED_BANDS = { top: 270, bottom: 384 };

const WATERMARK_SIZE = { width: 400, height: 50 };
const WATERMARK_INSET = { square: 24, card: 40, pair: 56 };
const CAPTION_GAP = 28;
const FEED_MARGIN = 60;
const STORY_CARD = { inset: 64, height: 1226, margin: 52 };
const PAIR = { pageSize: 780, pageGap: 160, top: 72, captionHeight: 156 };

function getWatermarkRect(right, bottom) {
  return { x: right - WATERMARK_SIZE.width, y: bottom - WATERMARK_SIZE.height, ...WATERMARK_SIZE };
}

/** A sheet of paper with the page at its top, then the caption, then the mark in the corner. */
function getCardLayout(card, margin) {
  const pageSize = card.width - 2 * margin;
  const pageRect = { x: card.x + margin, y: card.y + margin, width: pageSize, height: pageSize };
  const watermarkRect = getWatermarkRect(
    pageRect.x + pageSize,
    card.y + card.height - WATERMARK_INSET.card,
  );
  const captionY = pageRect.y + pageSize + CAPTION_GAP;
  const captionRect = { ...pageRect, y: captionY, height: watermarkRect.y - captionY };
  return { pageRect, captionRect, watermarkRect };
}

function getSquareLayout({ width, height }) {
  return {
    pageRect: { x: 0, y: 0, width, height },
    watermarkRect: getWatermarkRect(
      width - WATERMARK_INSET.square,
      height - WATERMARK_INSET.square,
    ),
  };
}

function getFeedLayout({ width, height }) {
  return getCardLayout({ x: 0, y: 0, width, height }, FEED_MARGIN);
}

function getStoryLayout({ width, height }) {
  const { top, bottom } = STORY_COVERED_BANDS;
  const cardRect = {
    x: STORY_CARD.inset,
    y: top + (height - top - bottom - STORY_CARD.height) / 2,
    width: width - 2 * STORY_CARD.inset,
    height: STORY_CARD.height,
  };
  return { cardRect, ...getCardLayout(cardRect, STORY_CARD.margin) };
}

function getPairLayout({ width, height }) {
  const left = (width - PAIR.pageGap) / 2 - PAIR.pageSize;
  const blotRect = { x: left, y: PAIR.top, width: PAIR.pageSize, height: PAIR.pageSize };
  const watermarkRect = getWatermarkRect(width - left, height - WATERMARK_INSET.pair);
  const captionY = PAIR.top + PAIR.pageSize + CAPTION_GAP;
  return {
    blotRect,
    pageRect: { ...blotRect, x: (width + PAIR.pageGap) / 2 },
    arrowCentre: { x: width / 2, y: PAIR.top + PAIR.pageSize / 2 },
    captionRect: { ...blotRect, y: captionY, height: PAIR.captionHeight },
    watermarkRect,
  };
}

const LAYOUT_FUNCTIONS = {
  square: getSquareLayout,
  feed: getFeedLayout,
  story: getStoryLayout,
  pair: getPairLayout,
};

/**
 * Returns `{ width, height, pageRect, watermarkRect }` and, where the format has them,
 * `captionRect`, `cardRect`, `blotRect` and `arrowCentre`.
 */
export function getFormatLayout(format) {
  const { width, height } = SHARE_FORMATS[format];
  return { width, height, ...LAYOUT_FUNCTIONS[format]({ width, height }) };
}
