/** A `sharing` service that records what it is given. */

export function createFakeSharing() {
  const sharedImages = [];
  const sharedTexts = [];
  return {
    sharedImages,
    sharedTexts,
    async shareImage({ fileUri, fileName }) {
      sharedImages.push({ fileUri, fileName });
    },
    async shareText({ text }) {
      sharedTexts.push(text);
    },
  };
}
