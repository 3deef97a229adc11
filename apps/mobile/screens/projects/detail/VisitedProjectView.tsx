import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { projectRoutes, type VisitedProject } from '@investor-network/contract/projects';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { MemberRow } from '@/components/MemberRow';
import { Footer, ScrollBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { openChatWith } from '@/screens/chats/open-chat';
import { ProjectUpdates } from '@/screens/posts/PostList';
import { call } from '@/services/api';
import { formatDay } from '@/services/dates';
import { share } from '@/services/links';
import { ProjectHeading, ProjectPitch } from '../ProjectPage';
import { timeLeft } from '../ProjectRow';

export function VisitedProjectView({ project }: { project: VisitedProject }) {
  const { t } = useTranslation();
  const { id, expiresAt } = project;
  const closeReason = project.state === 'expired' && project.closeReason;
  const isLive = project.state === 'active';
  const contact = useMutation({
    mutationFn: () => call(projectRoutes.contact, { params: { id } }),
    onSuccess: ({ ownerId }) => openChatWith(ownerId, { kind: 'project', id }),
  });

  const day = formatDay(expiresAt);
  const ending =
    closeReason && closeReason !== 'other'
      ? t('projects.detail.closed', { day, reason: t(`projects.detail.closeReasons.${closeReason}`) })
      : t('projects.detail.ended', { day });

  return (
    <>
      {!isLive && <Banner icon="history" message={ending} />}
      <ScrollBody>
        {isLive ? (
          <ProjectHeading project={project} />
        ) : (
          <Text variant="title" heading={2}>
            {project.title}
          </Text>
        )}
        <MemberRow member={project.owner}>
          {isLive && (
            <Text variant="tag" tone="gold">
              {timeLeft(expiresAt)}
            </Text>
          )}
        </MemberRow>
        {isLive && <ProjectPitch project={project} />}
        <ProjectUpdates projectId={id} canPost={false} />
      </ScrollBody>
      {isLive && (
        <Footer>
          <ErrorBanner error={contact.error} />
          <View style={layout.row}>
            <Button
              kind="outline"
              label={t('common.share')}
              onPress={() => share(`/projects/${id}`, project.title)}
              style={layout.fill}
            />
            <Button
              label={t('projects.detail.contact')}
              busy={contact.isPending}
              onPress={() => contact.mutate()}
              style={layout.fill}
            />
          </View>
        </Footer>
      )}
    </>
  );
}
