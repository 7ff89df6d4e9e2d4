/** The caption under a shared drawing: its title, then its blot and its date. */
import { formatBlotLabel } from '../../blot/blotReference';
import { formatDayKey } from '../../calendar/dayKeys';
import { collapseWhiteSpace } from '../../text/characters';
import { isRightToLeft } from './isRightToLeft';
import { createParagraph, fitParagraph } from './paragraphs';
import { DETAIL_STYLE, HEADING_STYLE } from './shareTheme';

// In pixels.
const HEADING_FONT_SIZE = 68;
const DETAIL_FONT_SIZE = 32;
const LINE_GAP = 10;
/** Two lines fit only at a smaller size, so a title that is just too long shrinks onto one. */
const MAX_HEADING_HEIGHT = 128;

/** An untitled drawing takes its blot as the heading. */
export function getCaption(summary) {
  const blotName = `Blot ${formatBlotLabel(summary)}`;
  const date = formatDayKey(summary.dayKey, 'D MMMM YYYY');
  const title = collapseWhiteSpace(summary.title);
  return title
    ? { heading: title, detail: `${blotName}  ·  ${date}` }
    : { heading: blotName, detail: date };
}

export function drawCaption(canvas, rect, summary) {
  const caption = getCaption(summary);
  const align = isRightToLeft(caption.heading) ? 'right' : 'left';
  const detailStyle = { ...DETAIL_STYLE, fontSize: DETAIL_FONT_SIZE, align };
  const detail = createParagraph(caption.detail, detailStyle, rect.width);
  const freeHeight = rect.height - LINE_GAP - detail.getHeight();
  const heading = fitParagraph(
    caption.heading,
    { ...HEADING_STYLE, fontSize: HEADING_FONT_SIZE, align },
    { width: rect.width, height: Math.min(freeHeight, MAX_HEADING_HEIGHT) },
  );
  const top = Math.round(rect.y + (freeHeight - heading.getHeight()) / 2);
  heading.paint(canvas, rect.x, top);
  detail.paint(canvas, rect.x, top + heading.getHeight() + LINE_GAP);
  heading.dispose();
  detail.dispose();
}
