/** Makes CanvasKit's CPU surfaces premultiplied, as Skia's are on a phone. */

const BYTES_PER_PIXEL = 4;

/**
 * Replaces `canvasKit.MakeSurface`, whose unpremultiplied surfaces draw an image several hundred
 * times slower and round translucent pixels differently.
 */
export function enablePremultipliedSurfaces(canvasKit) {
  canvasKit.MakeSurface = (width, height) => {
    const imageInfo = {
      width,
      height,
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Premul,
      colorSpace: canvasKit.ColorSpace.SRGB,
    };
    const pixels = canvasKit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
    pixels.toTypedArray().fill(0);
    const surface = canvasKit.MakeRasterDirectSurface(imageInfo, pixels, width * BYTES_PER_PIXEL);
    surface.dispose = () => {
      surface.delete();
      canvasKit.Free(pixels);
    };
    return surface;
  };
}
