import { createContext, use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeProps } from 'react-native';
import { colors, typeScale, type ColorName, type TypeName } from '@investor-network/design-tokens';
import { enlarged, textScale } from '@/services/text-size';

interface TextProps extends NativeProps {
  /** `body` unless given. Text inside text inherits both the variant and the tone. */
  variant?: TypeName;
  tone?: ColorName;
  centered?: boolean;
  /** Marks a heading for screen readers. The screen's header is level 1. */
  heading?: 1 | 2 | 3;
}

export const MOST_TEXT_SCALE = 2;

const InsideText = createContext(false);

/** Larger text gets more lines, so that an excerpt is cut at about the same word. */
const linesFor = (lines: number, most: number) =>
  lines === 1 ? 1 : Math.round(lines * Math.min(Math.max(textScale, 1), most));

export function Text({
  variant,
  tone,
  centered,
  heading,
  numberOfLines,
  style,
  children,
  ...rest
}: TextProps) {
  const isInside = use(InsideText);
  const type = variant ?? (isInside ? undefined : 'body');
  const color = tone ?? (isInside ? undefined : 'main');
  const most = rest.maxFontSizeMultiplier ?? MOST_TEXT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={most}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      numberOfLines={numberOfLines && linesFor(numberOfLines, most)}
      {...rest}
      style={enlarged(
        [
          type && variants[type],
          color && tones[color],
          // A right-to-left name stays beside its avatar.
          numberOfLines === 1 && styles.left,
          centered && styles.centered,
          style,
        ],
        most,
      )}
    >
      <InsideText value>{children}</InsideText>
    </NativeText>
  );
}

export function SectionLabel({ children, tone = 'faint' }: { children: string; tone?: ColorName }) {
  return (
    <Text variant="section" tone={tone} heading={2}>
      {children}
    </Text>
  );
}

// In a browser these become classes once, where a plain object would be converted for every text.
const variants = StyleSheet.create(typeScale);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({ left: { textAlign: 'left' }, centered: { textAlign: 'center' } });
