/** The colours and text styles of shared images, which ignore the app's theme. */

export const SHARE_COLOURS = {
  gridBackground: '#e7ddca',
  border: '#dccfb8',
  shadow: 'rgba(20, 12, 4, 0.4)',
  text: '#171516',
  secondaryText: '#625a52',
  accent: '#7d5824',
};

export const BORDER_STYLE = { colour: SHARE_COLOURS.border, strokeWidth: 2 };
export const HEADING_STYLE = { fontFamily: 'Fraunces_600SemiBold', colour: SHARE_COLOURS.text };
export const LABEL_STYLE = { fontFamily: 'Inter_600SemiBold', colour: SHARE_COLOURS.text };
export const DETAIL_STYLE = { fontFamily: 'Inter_400Regular', colour: SHARE_COLOURS.secondaryText };
