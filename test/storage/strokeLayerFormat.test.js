import { Skia } from '@shopify/react-native-skia';
import { renderImage } from '../../src/rendering/renderImage';
import { decodeStrokeLayer, encodeStrokeLayer } from '../../src/storage/images/strokeLayerFormat';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47]);

function renderRedLayer() {
  return renderImage({ width: 200, height: 200 }, (canvas) => canvas.clear(Skia.Color('red')));
}

test.each([
  ['no bytes', () => 0],
  ['a truncated last strip', (bytes) => bytes.length - 1],
  ['a missing last strip', (bytes) => Buffer.from(bytes).lastIndexOf(PNG_SIGNATURE)],
])('decodeStrokeLayer returns null for %s', async (_, getByteCount) => {
  const bytes = await encodeStrokeLayer(renderRedLayer());
  expect(decodeStrokeLayer(bytes.slice(0, getByteCount(bytes)))).toBeNull();
});
