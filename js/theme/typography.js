/**
 * PostScript names of the files in assets/fonts. Each weight is its own family, so styles never set `fontWeight`. SVG
 * text must set it, because on iOS react-native-svg would select the family's regular face.
 */
export const FONT_FAMILIES = {
  serif: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function createTextVariant(fontFamily, fontSize, lineHeight) {
  return {fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0};
}

export const TEXT_VARIANTS = {
  display: createTextVariant(FONT_FAMILIES.serif, 44, 52),
  screenTitle: createTextVariant(FONT_FAMILIES.serif, 32, 38),
  headline: createTextVariant(FONT_FAMILIES.serif, 24, 30),
  cardTitle: createTextVariant(FONT_FAMILIES.serif, 19, 24),
  rowTitle: createTextVariant(FONT_FAMILIES.semiBold, 17, 22),
  button: createTextVariant(FONT_FAMILIES.semiBold, 16, 22),
  input: createTextVariant(FONT_FAMILIES.regular, 16, 22),
  body: createTextVariant(FONT_FAMILIES.regular, 15, 21),
  bodyStrong: createTextVariant(FONT_FAMILIES.semiBold, 15, 21),
  chip: createTextVariant(FONT_FAMILIES.semiBold, 14, 20),
  caption: createTextVariant(FONT_FAMILIES.regular, 13, 18),
  label: createTextVariant(FONT_FAMILIES.semiBold, 13, 18),
  badge: createTextVariant(FONT_FAMILIES.bold, 12, 16),
};
