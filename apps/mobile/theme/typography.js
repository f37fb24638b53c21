export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

function defineTextStyle(weight, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
}

/** Translated text has a line height of at least 1.35, which Telugu and Kannada need. */
export const textStyles = {
  brand: defineTextStyle('bold', 44, 56, -1),
  display: defineTextStyle('bold', 27, 37, -0.4),
  headline: defineTextStyle('bold', 24, 33, -0.3),
  title: defineTextStyle('bold', 21, 29, -0.2),
  amount: defineTextStyle('bold', 18, 25),
  section: defineTextStyle('semiBold', 17, 24),
  input: defineTextStyle('regular', 16, 22),
  button: defineTextStyle('semiBold', 16, 22),
  body: defineTextStyle('regular', 15, 22),
  bodyStrong: defineTextStyle('semiBold', 15, 21),
  chip: defineTextStyle('medium', 14, 20),
  label: defineTextStyle('semiBold', 14, 20),
  caption: defineTextStyle('regular', 13, 18),
  captionStrong: defineTextStyle('semiBold', 13, 18),
  small: defineTextStyle('medium', 11, 16),
};
