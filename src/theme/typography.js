/** Text styles and the font files that they name. */
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

// One family a weight: Android does not select a loaded font by fontWeight.
export const FONT_ASSETS = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

export const TEXT_STYLES = {
  title: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  strongBody: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 22 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  strongSmall: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 11, lineHeight: 14 },
  smallLabel: {
    fontFamily: 'Inter_600SemiBold',
    textTransform: 'uppercase',
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
  },
  button: { fontFamily: 'Inter_700Bold', fontSize: 15, lineHeight: 20 },
  statistic: { fontFamily: 'Inter_800ExtraBold', fontSize: 32, lineHeight: 36 },
  wordmark: { fontFamily: 'Fraunces_600SemiBold', fontSize: 22, lineHeight: 28, letterSpacing: 4 },
  blotNumber: { fontFamily: 'Fraunces_600SemiBold', fontSize: 26, lineHeight: 32 },
  smallBlotNumber: { fontFamily: 'Fraunces_600SemiBold', fontSize: 18, lineHeight: 24 },
};
