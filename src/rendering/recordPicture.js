/** Records drawing commands for a Skia view to replay. */
import { Skia } from '@shopify/react-native-skia';
import { PAGE_RECT } from './geometry/rects';

/** `drawContent(canvas)` draws in page units. The caller disposes the picture. */
export function recordPicture(drawContent) {
  const recorder = Skia.PictureRecorder();
  drawContent(recorder.beginRecording(PAGE_RECT));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Returns what a Skia view shows until its first page arrives. */
export function createEmptyPicture() {
  return recordPicture(() => {});
}
