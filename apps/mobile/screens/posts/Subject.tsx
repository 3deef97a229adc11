import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PostCard } from '@investor-network/contract/feed';
import { colors, radii, space } from '@investor-network/design-tokens';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openPath } from '@/navigation/open';

interface SubjectCardProps {
  title: string;
  /** The story's source. Without it, the subject is a project. */
  sourceName?: string;
  /** What stands above a project's title, where the card is not part of an update. */
  kind?: string;
  onPress?: () => void;
}

/** The story that a post quotes, or the project that it is an update of. */
export function SubjectCard({ title, sourceName, kind, onPress }: SubjectCardProps) {
  const { t } = useTranslation();
  const tone = sourceName ? 'faint' : 'gold';
  const content = (
    <>
      <View style={[layout.row, styles.kind]}>
        <Icon name={sourceName ? 'article' : 'rocket-launch'} size="small" tone={tone} />
        <Text variant="tag" tone={tone} numberOfLines={1} style={layout.shrink}>
          {sourceName ?? kind ?? t('posts.updateOf')}
        </Text>
      </View>
      <Text variant="tab" numberOfLines={3}>
        {title}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable role="link" onPress={onPress} style={styles.card}>
      {content}
    </Touchable>
  );
}

export function PostSubject({ quotedNews, project }: Pick<PostCard, 'quotedNews' | 'project'>) {
  if (quotedNews) {
    const { id, headline, sourceName } = quotedNews;
    return <SubjectCard title={headline} sourceName={sourceName} onPress={() => openPath(`/news/${id}`)} />;
  }
  return project && <SubjectCard title={project.title} onPress={() => openPath(`/projects/${project.id}`)} />;
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.xs, borderRadius: radii.box, backgroundColor: colors.raised },
  kind: { gap: 6 },
});
