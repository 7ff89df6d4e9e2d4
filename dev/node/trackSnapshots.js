/** Counts the memory of surface snapshots that have not been disposed, for tests and benchmarks. */
import { Skia } from '@shopify/react-native-skia';

const BYTES_PER_PIXEL = 4;

/** Counts snapshots of the surfaces that are created before `stopTracking()`. */
export function trackSnapshots() {
  const makeSurface = Skia.Surface.Make;
  let byteCount = 0;

  function trackImage(image) {
    const imageByteCount = image.width() * image.height() * BYTES_PER_PIXEL;
    const disposeImage = image.dispose.bind(image);
    byteCount += imageByteCount;
    image.dispose = () => {
      byteCount -= imageByteCount;
      disposeImage();
    };
    return image;
  }

  Skia.Surface.Make = (width, height) => {
    const surface = makeSurface.call(Skia.Surface, width, height);
    const makeSnapshot = surface.makeImageSnapshot.bind(surface);
    surface.makeImageSnapshot = () => trackImage(makeSnapshot());
    return surface;
  };

  return {
    getByteCount: () => byteCount,
    stopTracking() {
      Skia.Surface.Make = makeSurface;
    },
  };
}
