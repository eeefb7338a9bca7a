export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 12, card: 16, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const MAX_FONT_SCALE = 1.3;

/** One family per weight: `fontWeight` would make Android use the system font. */
export const fonts = {
  heading: 'Comfortaa-Bold',
  regular: 'Nunito-Regular',
  medium: 'Nunito-SemiBold',
  bold: 'Nunito-ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 40, lineHeight: 50 },
  title: { fontFamily: fonts.heading, fontSize: 27, lineHeight: 35 },
  number: { fontFamily: fonts.heading, fontSize: 25, lineHeight: 31 },
  heading: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 26 },
  button: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.medium, fontSize: 13.5, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13.5, lineHeight: 18 },
  footnote: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
};

/** Elevation of whatever floats over the map or the island. The ring shows in dark only. */
export const FLOATING_SHADOW =
  '0 0 0 1px rgba(255, 255, 255, 0.1), 0 3px 14px rgba(18, 21, 42, 0.16)';
