import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { projectRoutes, type EndedProject, type LiveProject } from '@investor-network/contract/projects';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmEmailBanner } from '@/components/ConfirmEmailBanner';
import { Footer, ScrollBody } from '@/components/Screen';
import { useMe } from '@/context/me';
import { openTab } from '@/navigation/open';
import { openChatWith } from '@/screens/chats/open-chat';
import { FitNote } from '@/screens/investors/FitNote';
import { InvestorActions, StandingInterest } from '@/screens/investors/InvestorActions';
import { ProjectUpdates } from '@/screens/posts/PostList';
import { call } from '@/services/api';
import { formatDay } from '@/services/dates';
import { DeckRow } from '../deck/DeckRow';
import { ListingHeading, ListingView } from '../listing/ListingView';
import { OwnerRow } from '../listing/parts';
import { RecentRounds } from '../listing/RecentRounds';
import { refreshProject } from '../queries';

interface LiveProps {
  project: LiveProject;
  /** Given when the member came to get in touch. It is called as the chat opens by itself. */
  onAutoContact?: () => void;
}

export function LiveProjectView({ project, onAutoContact }: LiveProps) {
  const { t } = useTranslation();
  const { id, owner, expiresAt, deck } = project;
  const contact = useMutation({
    mutationFn: () => call(projectRoutes.contact, { params: { id } }),
    onSuccess: ({ ownerId }) => openChatWith(ownerId, { kind: 'project', id }),
    onError: () => void refreshProject(id),
  });

  // A newcomer must confirm their address first. The chat opens once they have, and are back here.
  const { needsEmailConfirmation } = useMe();
  const wantsContact = useIsFocused() && onAutoContact !== undefined && !needsEmailConfirmation;
  const contactNow = useEffectEvent(() => {
    onAutoContact?.();
    contact.mutate();
  });
  useEffect(() => {
    if (wantsContact) contactNow();
  }, [wantsContact]);

  return (
    <>
      <ScrollBody>
        <ListingView
          id={id}
          listing={project}
          owner={owner}
          expiresAt={expiresAt}
          standing={<FitNote projectId={id} />}
          deck={deck && <DeckRow project={project} deck={deck} />}
        />
        <RecentRounds listing={project} />
        <ProjectUpdates projectId={id} canPost={false} />
      </ScrollBody>
      <Footer>
        <ConfirmEmailBanner inset />
        <ErrorBanner error={contact.error} />
        <InvestorActions
          project={project}
          contact={{
            label: t('projects.detail.contact'),
            busy: contact.isPending,
            onPress: () => contact.mutate(),
          }}
        />
      </Footer>
    </>
  );
}

export function EndedProjectView({ project }: { project: EndedProject }) {
  const { t } = useTranslation();
  const { closeReason } = project;
  const day = formatDay(project.expiresAt);
  const ending =
    closeReason && closeReason !== 'other'
      ? t('projects.detail.closed', { day, reason: t(`projects.detail.closeReasons.${closeReason}`) })
      : t('projects.detail.ended', { day });
  return (
    <ScrollBody>
      <ListingHeading project={project} />
      <Banner inset icon="history" message={ending} />
      <OwnerRow owner={project.owner} />
      <StandingInterest projectId={project.id} />
      <Button
        kind="outline"
        label={t('projects.detail.browseLive')}
        onPress={() => openTab('Projects', { page: 'browse' })}
      />
    </ScrollBody>
  );
}
