import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeProps } from 'react-native';
import { colors, typeScale, type ColorName, type TypeName } from '@investor-network/design-tokens';

interface TextProps extends NativeProps {
  /** `body` unless given. Text inside text inherits both the variant and the tone. */
  variant?: TypeName;
  tone?: ColorName;
  centered?: boolean;
  /** Marks a heading for screen readers. The screen's header is level 1. */
  heading?: 1 | 2 | 3;
}

const InsideText = createContext(false);

export function Text({ variant, tone, centered, heading, style, children, ...rest }: TextProps) {
  const isInside = use(InsideText);
  const type = variant ?? (isInside ? undefined : 'body');
  const color = tone ?? (isInside ? undefined : 'main');
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        type && typeScale[type],
        color && { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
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
