import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProjectContact, VisitedProject } from '@investor-network/contract/projects';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { MemberRow } from '@/components/MemberRow';
import { Footer, ScrollBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { openChatWith } from '@/screens/chats/open-chat';
import { ProjectUpdates } from '@/screens/posts/PostList';
import { api } from '@/services/api';
import { formatDay } from '@/services/dates';
import { share } from '@/services/links';
import { ProjectHeading, ProjectPitch } from '../ProjectPage';
import { timeLeft } from '../ProjectRow';

export function VisitedProjectView({ project }: { project: VisitedProject }) {
  const { t } = useTranslation();
  const { id, closeReason, expiresAt } = project;
  const isLive = project.state === 'active';
  const contact = useMutation({
    mutationFn: () => api.post<ProjectContact>(`/projects/${id}/contact`),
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
        <ProjectHeading project={project} />
        <MemberRow member={project.owner}>
          {isLive && (
            <Text variant="tag" tone="gold">
              {timeLeft(expiresAt)}
            </Text>
          )}
        </MemberRow>
        <ProjectPitch project={project} />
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
