import { colors, sizes, type ColorName } from '@investor-network/design-tokens';
import { Glyph } from './Glyph';

export type IconName = keyof typeof Glyph.glyphMap;

export interface IconProps {
  name: IconName;
  size?: keyof typeof sizes.icon;
  tone?: ColorName;
}

/** Decoration: the control around it carries the label. */
export function Icon({ name, size = 'large', tone = 'main' }: IconProps) {
  const side = sizes.icon[size];
  return (
    <Glyph aria-hidden name={name} size={side} color={colors[tone]} style={{ width: side, height: side }} />
  );
}
