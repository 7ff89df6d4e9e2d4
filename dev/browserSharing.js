/** The browser preview's `sharing`: an image is downloaded and a text goes to the clipboard. */

export function createBrowserSharing() {
  return {
    async shareImage({ fileUri, fileName }) {
      const link = document.createElement('a');
      link.href = fileUri;
      link.download = fileName;
      link.click();
    },
    async shareText({ text }) {
      console.info(`Copied to the clipboard: ${text}`);
      await navigator.clipboard.writeText(text);
    },
  };
}
