import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FeedItem } from '@investor-network/contract/feed';
import { colors, radii, space } from '@investor-network/design-tokens';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { AdRow } from '@/screens/ads/AdRow';
import { NewsRow } from '@/screens/news/NewsRow';
import { PostRow } from '@/screens/posts/PostRow';
import { ProjectRow } from '@/screens/projects/ProjectRow';
import { CompactItemRow } from './CompactItemRow';
import type { Entry } from './entries';

export const ItemRow = memo(function ItemRow({ item }: { item: FeedItem }) {
  if (item.kind === 'news') return <NewsRow story={item} />;
  if (item.kind === 'post') return <PostRow post={item} />;
  return item.ended ? <CompactItemRow item={item} /> : <ProjectRow project={item} tags={item} />;
});

interface EntryRowProps {
  entry: Entry;
  isCompact: boolean;
  onShowNew: () => void;
}

export function EntryRow({ entry, isCompact, onShowNew }: EntryRowProps) {
  const { t } = useTranslation();
  if (entry.kind === 'ad') return <AdRow turn={entry.turn} isCompact={isCompact} />;
  if (entry.kind === 'left-off') {
    return (
      <View style={styles.leftOff}>
        <View style={[layout.row, styles.line]}>
          <View style={styles.rule} />
          <Text variant="tag" tone="supporting" style={layout.shrink}>
            {t('feed.new.leftOff')}
          </Text>
          <View style={styles.rule} />
        </View>
        {entry.hasLate && (
          <Button
            compact
            kind="outline"
            label={t('feed.new.showAll', { count: entry.newCount })}
            onPress={onShowNew}
          />
        )}
      </View>
    );
  }
  return (
    <View>
      {entry.isLate && (
        <View
          accessible
          role="img"
          aria-label={t('feed.new.late')}
          style={[styles.dot, isCompact && styles.compactDot]}
        />
      )}
      {isCompact ? <CompactItemRow item={entry.item} /> : <ItemRow item={entry.item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.md },
  leftOff: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.raised,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.pressed },
  dot: {
    position: 'absolute',
    top: 23,
    left: 5,
    width: 6,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.gold,
  },
  compactDot: { top: 15 },
});
