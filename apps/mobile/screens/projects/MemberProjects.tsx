import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@investor-network/contract/members';
import { projectRoutes } from '@investor-network/contract/projects';
import { colors, space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { openPath } from '@/navigation/open';
import { ProjectSummary } from './ProjectRow';
import { PROJECTS_KEY } from './queries';

/** A member's live projects, on their profile. Nothing if there are none. */
export function MemberProjects({ member }: { member: Profile }) {
  const { t } = useTranslation();
  const { items, error, hasMore, loadMore, refresh } = usePagedRoute(projectRoutes.browse, {
    queryKey: [PROJECTS_KEY, 'list', 'member'],
    query: { ownerId: member.id },
  });
  if (!items?.length && !error) return null;
  return (
    <View style={styles.section}>
      <SectionLabel>{t('projects.live')}</SectionLabel>
      {items?.map((project) => (
        <Touchable
          key={project.id}
          role="link"
          onPress={() => openPath(`/projects/${project.id}`)}
          style={styles.project}
        >
          <ProjectSummary project={project} />
        </Touchable>
      ))}
      <ErrorBanner error={error} onRetry={refresh} />
      {hasMore && !error && <Button compact kind="quiet" label={t('posts.lists.more')} onPress={loadMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.lg, paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.rule },
  project: { gap: 6 },
});
