/** One stroke from the real brush, as an image with a transparent background. */
import { useMemo } from 'react';
import { Image, PixelRatio } from 'react-native';
import { renderToolSample } from '../../rendering/renderToolSample';

/** `size` is in page units; `width` and `height` are in dp. It shrinks to fit a narrower parent. */
export function ToolSample({ tool, colour, size, opacity, width, height, dpPerPageUnit }) {
  const source = useMemo(() => {
    const uri = renderToolSample({
      tool,
      colour,
      size,
      opacity,
      width: PixelRatio.getPixelSizeForLayoutSize(width),
      height: PixelRatio.getPixelSizeForLayoutSize(height),
      pixelsPerUnit: dpPerPageUnit * PixelRatio.get(),
    });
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
