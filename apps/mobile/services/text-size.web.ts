import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const USUAL_FONT_SIZE = 16;

/** The browser's font size setting, which sizes in pixels would ignore. */
export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export function enlarged(style: StyleProp<TextStyle>, most: number): StyleProp<TextStyle> {
  const scale = Math.min(textScale, most);
  if (scale <= 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
