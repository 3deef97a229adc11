import { PixelRatio, type StyleProp, type TextStyle } from 'react-native';

/** The member's text size, as a multiple of the usual. */
export const textScale = PixelRatio.getFontScale();

/** A phone enlarges text by itself. */
export const enlarged: (style: StyleProp<TextStyle>, most: number) => StyleProp<TextStyle> = (style) => style;
