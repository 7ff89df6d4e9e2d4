/**
 * Records pictures for a Skia view and frees them. A picture keeps its tile images alive, so it
 * cannot wait for the garbage collector; but the UI thread reads it later, and throws if it is gone.
 */
import { recordPicture } from './recordPicture';

const RETAINED_PICTURE_COUNT = 8;
const PICTURE_DISPOSAL_DELAY_MS = 500;

export function createPicturePublisher(onPicture) {
  const pictures = [];

  function publishPicture(drawContent) {
    const picture = recordPicture(drawContent);
    pictures.push(picture);
    onPicture(picture);
    if (pictures.length > RETAINED_PICTURE_COUNT) pictures.shift().dispose();
  }

  function dispose() {
    setTimeout(() => {
      for (const picture of pictures.splice(0)) picture.dispose();
    }, PICTURE_DISPOSAL_DELAY_MS);
  }

  return { publishPicture, dispose };
}
