/** Acceptance check 7: each share format, checked on the decoded file. */
import { getFormatLayout } from '../../src/rendering/share/getFormatLayout';
import { decodeBitmap, getColour, isOpaque } from '../support/rendering/bitmaps';
import { pressButton, pressControl, renderApp } from '../support/app/renderApp';
import { hasWatermark, openResult, shareImage } from '../support/app/shareActions';
import { DOT_COLOUR, createDotDrawing, getDotPixel } from '../support/fixtures/imageFixtures';

test.each([
  { label: 'Square', format: 'square', width: 1080, height: 1080 },
  { label: 'Feed', format: 'feed', width: 1080, height: 1350 },
  { label: 'Story', format: 'story', width: 1080, height: 1920 },
  { label: 'Before & after', format: 'pair', width: 2160, height: 1080 },
])(
  '$label shares the drawing as an opaque, watermarked PNG of $width × $height',
  async ({ label, format, width, height }) => {
    const services = await renderApp({ drawings: [createDotDrawing()] });
    await openResult();
    await pressButton('Share');
    await pressControl('radio', label);

    const bytes = await shareImage(services);

    const bitmap = decodeBitmap(bytes);
    const layout = getFormatLayout(format);
    expect(String.fromCharCode(...bytes.subarray(1, 4))).toBe('PNG');
    expect([bitmap.width, bitmap.height]).toEqual([width, height]);
    expect(isOpaque(bitmap)).toBe(true);
    expect(getColour(bitmap, getDotPixel(layout.pageRect))).toBe(DOT_COLOUR);
    expect(hasWatermark(bitmap, layout)).toBe(true);
  },
);
