/** The stroke that follows a slider. An Android Image would go blank at each change of source. */
import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedPicture } from '../../hooks/useSharedPicture';
import { recordPicture } from '../../rendering/recordPicture';
import { renderToolSample } from '../../rendering/renderToolSample';

function recordSample({ strokeStyle, width, height, dpPerPageUnit }) {
  const pixelsPerUnit = dpPerPageUnit * PixelRatio.get();
  const image = renderToolSample({
    ...strokeStyle,
    width: PixelRatio.getPixelSizeForLayoutSize(width),
    height: PixelRatio.getPixelSizeForLayoutSize(height),
    pixelsPerUnit,
  });
  const picture = recordPicture((canvas) => {
    canvas.scale(1 / pixelsPerUnit, 1 / pixelsPerUnit);
    canvas.drawImage(image, 0, 0);
  });
  image.dispose();
  return picture;
}

/** `strokeStyle` is `{ tool, colour, size, opacity }`; `width` and `height` are in dp. */
export function BrushPreview({ strokeStyle, width, height, dpPerPageUnit }) {
  const [picture, setPicture] = useSharedPicture();

  useEffect(() => {
    // A wide sample renders slower than slider events arrive, so only a frame's last value is drawn.
    const frameId = requestAnimationFrame(() =>
      setPicture(recordSample({ strokeStyle, width, height, dpPerPageUnit })),
    );
    return () => cancelAnimationFrame(frameId);
  }, [strokeStyle, width, height, dpPerPageUnit, setPicture]);

  return (
    <Canvas colorSpace="srgb" style={{ width, height }}>
      <Group transform={[{ scale: dpPerPageUnit }]}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
}
