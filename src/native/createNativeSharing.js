/** The `sharing` service: the system share sheet. Both methods resolve when the user cancels. */
import { shareAsync } from 'expo-sharing';
import { Share, findNodeHandle } from 'react-native';

function measureView(view) {
  const { x, y, width, height } = view.getBoundingClientRect();
  return { x, y, width, height };
}

/** `anchor` is the view that an iPad's popover points at, or null. */
export function createNativeSharing() {
  return {
    // The receiving app takes the file's name from `fileUri`.
    async shareImage({ fileUri, anchor }) {
      await shareAsync(fileUri, {
        mimeType: 'image/png',
        UTI: 'public.png',
        ...(anchor && { anchor: measureView(anchor) }),
      });
    },
    async shareText({ text, anchor }) {
      await Share.share({ message: text }, { anchor: findNodeHandle(anchor) });
    },
  };
}
