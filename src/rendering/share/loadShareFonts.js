/** Loads the bundled typefaces that shared images are set in. */
import Fraunces_600SemiBold from '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf';
import Inter_400Regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import Inter_600SemiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import { Skia, loadData } from '@shopify/react-native-skia';

const FONT_ASSETS = { Fraunces_600SemiBold, Inter_600SemiBold, Inter_400Regular };

let fontProvider = null;

async function createFontProvider() {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [fontFamily, asset] of Object.entries(FONT_ASSETS)) {
    const typeface = await loadData(asset, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
    provider.registerFont(typeface, fontFamily);
  }
  return provider;
}

/** Must resolve before any text is drawn. */
export async function loadShareFonts() {
  fontProvider ??= await createFontProvider();
}

export function getFontProvider() {
  if (!fontProvider) throw new Error('fontProvider is not loaded: await loadShareFonts() first');
  return fontProvider;
}
