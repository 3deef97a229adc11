import { Text, type TextProps } from 'react-native';
import { fonts } from '@investor-network/design-tokens';
import codePoints from '@/assets/dist/icons.json';

interface GlyphProps extends TextProps {
  name: string;
  size: number;
  color: string;
}

/** From the small font that `scripts/cut-fonts.js` makes. */
export function Glyph({ name, size, color, style, ...rest }: GlyphProps) {
  const look = { fontFamily: fonts.icons, fontSize: size, lineHeight: size, color };
  return (
    <Text {...rest} selectable={false} style={[look, style]}>
      {String.fromCodePoint(codePoints[name] ?? 0)}
    </Text>
  );
}
