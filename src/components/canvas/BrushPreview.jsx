/** The stroke that follows a slider. An Android Image would go blank at each change of source. */
import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedPicture } from '../../hooks/useSharedPicture';
import { recordPicture } from '../../rendering/recordPicture';
import { renderSampleImage } from './ToolSample';

/** `strokeStyle` is `{ tool, colour, size, opacity }`; `width` and `height` are in dp. */
export function BrushPreview({ strokeStyle, width, height, dpPerPageUnit }) {
  const [picture, setPicture] = useSharedPicture();

  useEffect(() => {
    const image = renderSampleImage({ ...strokeStyle, width, height, dpPerPageUnit });
    const unitsPerPixel = 1 / (dpPerPageUnit * PixelRatio.get());
    setPicture(
      recordPicture((canvas) => {
        canvas.scale(unitsPerPixel, unitsPerPixel);
        canvas.drawImage(image, 0, 0);
      }),
    );
    image.dispose();
  }, [strokeStyle, width, height, dpPerPageUnit, setPicture]);

  return (
    <Canvas colorSpace="srgb" style={{ width, height }}>
      <Group transform={[{ scale: dpPerPageUnit }]}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
}
