/** One stroke from the real brush, as an image with a transparent background. */
import { useMemo } from 'react';
import { Image, PixelRatio } from 'react-native';
import { renderToolSample } from '../../rendering/renderToolSample';

/** `width` and `height` are in dp. The caller disposes the image. */
export function renderSampleImage({ width, height, dpPerPageUnit, ...strokeStyle }) {
  return renderToolSample({
    ...strokeStyle,
    width: PixelRatio.getPixelSizeForLayoutSize(width),
    height: PixelRatio.getPixelSizeForLayoutSize(height),
    pixelsPerUnit: dpPerPageUnit * PixelRatio.get(),
  });
}

/** `size` is in page units; `width` and `height` are in dp. It shrinks to fit a narrower parent. */
export function ToolSample({ tool, colour, size, opacity, width, height, dpPerPageUnit }) {
  const source = useMemo(() => {
    const image = renderSampleImage({ tool, colour, size, opacity, width, height, dpPerPageUnit });
    const uri = `data:image/png;base64,${image.encodeToBase64()}`;
    image.dispose();
    return { uri };
  }, [tool, colour, size, opacity, width, height, dpPerPageUnit]);

  return (
    <Image
      source={source}
      fadeDuration={0}
      resizeMode="contain"
      style={{ width, height, maxWidth: '100%' }}
    />
  );
}
