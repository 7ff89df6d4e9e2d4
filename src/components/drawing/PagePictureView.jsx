/** Displays a Skia picture of a page over its parent. */
import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { PAGE_SIZE } from '../../drawing/constants';

/** `picture` is in page units, plain or in a shared value. `size` is the page's side in dp. */
export function PagePictureView({ picture, size }) {
  return (
    <Canvas
      colorSpace="srgb"
      style={{ position: 'absolute', width: size, height: size, pointerEvents: 'none' }}
    >
      <Group transform={[{ scale: size / PAGE_SIZE }]}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
}
