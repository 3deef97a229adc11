import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Screen, ScrollBody } from '@/components/Screen';
import { EmptyState, QueryView } from '@/components/states';
import type { ScreenProps } from '@/navigation/routes';
import { ProjectSuggestions } from '@/screens/matches/ProjectSuggestions';
import { formatDayAndTime } from '@/services/dates';
import { projectQuery } from './queries';
import { shareProject } from './share-project';

export function PublishedScreen({ route: { params }, navigation }: ScreenProps<'ProjectPublished'>) {
  const { t } = useTranslation();
  const { id } = params;
  const query = useQuery(projectQuery(id));
  const project = query.data;
  // Opened later from the browser's history, it may be live no longer.
  const isLive = project?.isOwn && project.state === 'active';
  useEffect(() => {
    if (isLive === false) navigation.replace('Project', { id });
  }, [isLive, navigation, id]);

  return (
    <Screen
      header={<Header />}
      footer={
        isLive && (
          <>
            <Button icon="ios-share" label={t('common.share')} onPress={() => shareProject(project)} />
            <Button
              kind="outline"
              label={t('projects.published.view')}
              onPress={() => navigation.replace('Project', { id })}
            />
          </>
        )
      }
    >
      <QueryView query={query}>
        {({ title, expiresAt }) => (
          <ScrollBody>
            <EmptyState
              icon="rocket-launch"
              tone="gold"
              title={t('projects.published.title')}
              message={
                expiresAt
                  ? t('projects.published.message', { title, end: formatDayAndTime(expiresAt) })
                  : undefined
              }
            />
            {isLive && <ProjectSuggestions projectId={id} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
