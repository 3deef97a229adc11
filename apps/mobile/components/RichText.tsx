import { useMemo, type ComponentProps } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { linkedSpans, parseMarkdown, type Block, type Span } from '@investor-network/contract/markdown';
import { colors, fonts, space, type ColorName } from '@investor-network/design-tokens';
import { openExternalLink } from '@/services/links';
import { layout } from './layout';
import { Text } from './Text';

type Variant = 'reading' | 'excerpt';

function faceOf({ bold, italic }: Span) {
  if (italic) return bold ? styles.boldItalic : styles.italic;
  return bold && styles.bold;
}

/** A browser gets a real anchor, which shows its address and works from the keyboard. */
export const linkTo = (href: string) =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer nofollow' } }
    : { role: 'link' as const, onPress: () => openExternalLink(href) };

function Spans({ spans, variant, tone }: { spans: Span[]; variant: Variant; tone?: ColorName }) {
  return (
    <Text selectable variant={variant} tone={tone} style={layout.shrink}>
      {spans.map((span, position) => (
        <Text
          key={position}
          {...(span.href && linkTo(span.href))}
          style={[faceOf(span), span.code && styles.code, Boolean(span.href) && styles.link]}
        >
          {span.text}
        </Text>
      ))}
    </Text>
  );
}

function BlockView({ block, variant }: { block: Block; variant: Variant }) {
  if ('items' in block) {
    return (
      <View role="list" style={layout.tight}>
        {block.items.map(({ marker, spans }, position) => (
          <View key={position} role="listitem" style={styles.item}>
            <Text variant={variant} tone="faint" style={styles.marker}>
              {marker}
            </Text>
            <Spans spans={spans} variant={variant} />
          </View>
        ))}
      </View>
    );
  }
  if (block.kind === 'heading') {
    return (
      <Text selectable variant="header" heading={2} style={styles.heading}>
        {block.spans.map(({ text, href }, position) => (
          <Text key={position} {...(href && linkTo(href))} style={Boolean(href) && styles.link}>
            {text}
          </Text>
        ))}
      </Text>
    );
  }
  if (block.kind === 'paragraph') return <Spans spans={block.spans} variant={variant} />;
  return (
    <View style={styles.quote}>
      <Spans spans={block.spans} variant={variant} tone="supporting" />
    </View>
  );
}

interface LinkedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  linkStyle?: StyleProp<TextStyle>;
}

/** Plain text as it was typed, in which web addresses can be tapped. */
export function LinkedText({ text, linkStyle, ...rest }: LinkedTextProps) {
  const spans = useMemo(() => linkedSpans(text), [text]);
  return (
    <Text selectable {...rest}>
      {spans.map((span, position) =>
        span.href ? (
          <Text key={position} {...linkTo(span.href)} style={[styles.link, linkStyle]}>
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

interface RichTextProps {
  markdown: string;
  variant?: Variant;
  headings?: boolean;
}

/** Shows the Markdown that members write. */
export function RichText({ markdown, variant = 'reading', headings }: RichTextProps) {
  const blocks = useMemo(() => parseMarkdown(markdown, { headings }), [markdown, headings]);
  return (
    <View style={layout.stack}>
      {blocks.map((block, position) => (
        <BlockView key={position} block={block} variant={variant} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.serifStrong },
  italic: { fontFamily: fonts.serifItalic },
  boldItalic: { fontFamily: fonts.serifStrongItalic },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 15,
    backgroundColor: colors.pressed,
  },
  link: { color: colors.link, textDecorationLine: 'underline' },
  heading: { marginTop: space.xs },
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colors.edge },
  item: { flexDirection: 'row', gap: space.sm },
  marker: { minWidth: space.lg, flexShrink: 0, textAlign: 'right' },
});
