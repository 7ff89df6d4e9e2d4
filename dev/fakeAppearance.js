/** React Native's `Appearance` override, for a host that has no native views to restyle. */

export function createFakeAppearance() {
  let colourScheme = 'unspecified';
  return {
    getColorScheme: () => colourScheme,
    setColorScheme(nextColourScheme) {
      colourScheme = nextColourScheme;
    },
  };
}
