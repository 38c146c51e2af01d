export const FONT_URLS = {
  'Fraunces-SemiBold': require('../assets/fonts/Fraunces-SemiBold.ttf'),
  'Inter-Bold': require('../assets/fonts/Inter-Bold.ttf'),
  'Inter-Regular': require('../assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('../assets/fonts/Inter-SemiBold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

/** Each family is one file. Declaring it for every weight keeps the browser from synthesizing bold. */
export const FONT_WEIGHT_RANGE = '100 900';

/** Registers the fonts that the native projects link as assets. */
export async function loadPreviewFonts() {
  const fontFaces = await Promise.all(
    Object.entries(FONT_URLS).map(([family, url]) =>
      new FontFace(family, `url(${url})`, {weight: FONT_WEIGHT_RANGE}).load(),
    ),
  );
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
}
