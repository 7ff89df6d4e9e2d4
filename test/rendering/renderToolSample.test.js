import { TOOLS } from '../../src/drawing/tools';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { renderToolSample } from '../../src/rendering/renderToolSample';
import { getColour, readBitmap } from '../support/rendering/bitmaps';
import { countMarkedPixels, getMeanAlpha } from '../support/rendering/strokePixels';

const CENTRE = { x: 120, y: 40, width: 1, height: 1 };

function renderSampleBitmap(style) {
  const image = renderToolSample({
    colour: '#c62f2f',
    size: 12,
    opacity: 1,
    width: 240,
    height: 80,
    ...style,
  });
  return readBitmap(image);
}

beforeAll(loadRenderingAssets);

test.each(TOOLS)('renders a visible %s sample of the requested size', (tool) => {
  const bitmap = renderSampleBitmap({ tool });

  expect([bitmap.width, bitmap.height]).toEqual([240, 80]);
  expect(countMarkedPixels(bitmap)).toBeGreaterThan(500);
});

test('shows the colour', () => {
  expect(getColour(renderSampleBitmap({ tool: 'monoline' }), CENTRE)).toBe('#c62f2f');
});

test('shows the opacity', () => {
  expect(getMeanAlpha(renderSampleBitmap({ tool: 'monoline', opacity: 0.4 }), CENTRE)).toBe(102);
});

test('cuts the eraser stroke out of a band', () => {
  expect(getMeanAlpha(renderSampleBitmap({ tool: 'eraser' }), CENTRE)).toBe(0);
});
