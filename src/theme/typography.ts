export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

/** Like the system's text styles, large variants grow less than small ones. */
const TYPE_STYLES = {
  screenTitle: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40, maxScale: 1.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 28, maxScale: 1.6 },
  rowTitle: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22, maxScale: 2 },
  button: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20, maxScale: 2 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18, maxScale: 2 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17, maxScale: 2.2 },
  sectionLabel: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 16, maxScale: 2.2 },
  barLabel: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14, maxScale: 1.25 },
};

export type TypeStyleName = keyof typeof TYPE_STYLES;

export interface TextMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export function getTextMetrics(variant: TypeStyleName, textScale: number): TextMetrics {
  const { fontFamily, fontSize, lineHeight, maxScale } = TYPE_STYLES[variant];
  const scale = Math.min(textScale, maxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: Math.ceil(lineHeight * scale) };
}
