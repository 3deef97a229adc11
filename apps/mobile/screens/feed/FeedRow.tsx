import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space, type ColorName } from '@investor-network/design-tokens';
import { SampleMarker } from '@/components/Badge';
import { isLargeText, layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface FeedRowProps {
  /** A `Byline`, after any icon or avatar. */
  head: ReactNode;
  /** An icon button at the head's right. */
  headAction?: ReactNode;
  /** What opens the item. It must hold nothing else that can be pressed. */
  children: ReactNode;
  /** Without it the row is only shown, as in a preview. */
  onOpen?: () => void;
  /** Under the children, for what has presses of its own. */
  attachments?: ReactNode;
  /** A `TagLine`. */
  foot?: ReactNode;
  /** Icon buttons at the foot's right. */
  footActions?: ReactNode;
}

/** The frame that news, posts, projects and ads share, so that they line up in one list. */
export function FeedRow({
  head,
  headAction,
  children,
  onOpen,
  attachments,
  foot,
  footActions,
}: FeedRowProps) {
  return (
    <View role="article" style={styles.row}>
      <View style={[styles.line, styles.head]}>
        <View style={[layout.row, layout.fill]}>{head}</View>
        {headAction && <View style={styles.actions}>{headAction}</View>}
      </View>
      {onOpen ? (
        <Touchable role="link" onPress={onOpen} style={styles.body}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {attachments}
      <View style={[styles.line, styles.foot]}>
        <View style={[layout.row, isLargeText ? styles.wholeLine : layout.fill]}>{foot}</View>
        {footActions && <View style={styles.actions}>{footActions}</View>}
      </View>
    </View>
  );
}

interface BylineProps {
  name: string;
  /** Those that are false or null are left out. */
  details: (string | false | null)[];
  isSample?: boolean;
  /** Makes the name a small coloured word, such as "Project". */
  tone?: ColorName;
}

/** "Sample Wire · 12m · also in 3 sources". A long name gives way to the details; large text wraps. */
export function Byline({ name, details, isSample, tone }: BylineProps) {
  const shown = details.filter(Boolean).join(' · ');
  return (
    <View style={[layout.fill, isLargeText ? layout.wrap : layout.row]}>
      <Text variant={tone ? 'tag' : 'name'} tone={tone} numberOfLines={1} style={layout.shrink}>
        {name}
      </Text>
      {isSample && <SampleMarker />}
      <Text
        variant="caption"
        tone="faint"
        numberOfLines={1}
        style={isLargeText ? layout.shrink : styles.details}
      >
        {isLargeText || shown === '' ? shown : `· ${shown}`}
      </Text>
    </View>
  );
}

/** A row's headline over its summary. */
export function RowText({ title, summary }: { title: string; summary: string }) {
  return (
    <>
      <Text variant="headline" numberOfLines={4}>
        {title}
      </Text>
      {summary !== '' && (
        <Text variant="excerpt" tone="supporting" numberOfLines={3}>
          {summary}
        </Text>
      )}
    </>
  );
}

// The head and foot are as high as a thumb needs, and reach into the space around them to look slimmer.
const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  head: { minHeight: sizes.target, paddingVertical: isLargeText ? space.sm : 0 },
  wholeLine: { width: '100%' },
  foot: {
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    justifyContent: 'flex-end',
    minHeight: space.lg,
    marginTop: -space.xs,
  },
  actions: { flexDirection: 'row', marginRight: -space.md },
  body: { gap: 6, marginTop: -space.xs },
  details: { maxWidth: '55%', flexShrink: 0 },
});
