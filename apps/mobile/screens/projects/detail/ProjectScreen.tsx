import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { deckRoutes } from '@investor-network/contract/decks';
import type { OwnProject, ProjectDetail } from '@investor-network/contract/projects';
import { IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { openMenu } from '@/components/prompts';
import { safetyMenuItems } from '@/components/safety';
import { Screen } from '@/components/Screen';
import { openSheet } from '@/components/Sheet';
import { QueryView } from '@/components/states';
import { toast } from '@/components/toast';
import { useMe } from '@/context/me';
import { openPath } from '@/navigation/open';
import type { ScreenProps } from '@/navigation/routes';
import { SaveButton } from '@/screens/feed/ReactionButtons';
import { saveDeck } from '../deck/deck-transfers';
import { projectQuery } from '../queries';
import { shareProject } from '../share-project';
import { useDeleteProject } from '../use-delete-project';
import { CloseEarly } from './CloseEarly';
import { OwnProjectView } from './OwnProjectView';
import { EndedProjectView, LiveProjectView } from './VisitedProjectView';

export function ProjectScreen({ route: { params }, navigation }: ScreenProps<'Project'>) {
  const { t } = useTranslation();
  const { id } = params;
  const query = useQuery(projectQuery(id));
  const { isModerator } = useMe();
  const askToDelete = useDeleteProject();

  const ownItems = (project: OwnProject): Parameters<typeof openMenu>[0]['items'] => [
    project.state === 'active' && {
      label: t('projects.detail.postUpdate'),
      icon: 'campaign',
      onPress: () => openPath(`/posts/new?projectId=${id}`),
    },
    project.state === 'active' && {
      label: t('projects.detail.close'),
      icon: 'event-busy',
      onPress: () => openSheet(t('projects.detail.closeTitle'), <CloseEarly id={id} />),
    },
    {
      label: t('common.delete'),
      icon: 'delete-outline',
      danger: true,
      onPress: () => askToDelete(id, project),
    },
  ];
  const showMenu = (project: ProjectDetail) =>
    openMenu({
      title: project.title || t('projects.mine.untitled'),
      items: [
        (project.isOwn || project.state === 'active') && {
          label: t('assistant.askAbout'),
          icon: 'auto-awesome',
          onPress: () => openPath(`/assistant/new?projectId=${id}`),
        },
        isModerator &&
          !project.isOwn &&
          (project.state === 'expired' || project.deck) && {
            label: t('projects.deck.review'),
            hint: t('projects.deck.reviewHint'),
            icon: 'picture-as-pdf',
            onPress: () => saveDeck(deckRoutes.review, id, `${project.title}.pdf`).catch(toast.error),
          },
        ...(project.isOwn
          ? ownItems(project)
          : safetyMenuItems({ targetType: 'project', targetId: id }, project.owner, () =>
              navigation.goBack(),
            )),
      ],
    });

  const shown = query.isSuccess ? query.data : undefined;
  const wantsReport = params.report !== undefined && shown?.isOwn === false;
  useEffect(() => {
    if (!wantsReport) return;
    navigation.setParams({ report: undefined });
    safetyMenuItems({ targetType: 'project', targetId: id })[0]?.onPress();
  }, [wantsReport, navigation, id]);

  const actions = shown && (
    <>
      {!shown.isOwn && (shown.state === 'active' || shown.saved) && <SaveButton item={shown} />}
      {!shown.isOwn && shown.state === 'active' && (
        <IconButton icon="ios-share" label={t('common.share')} onPress={() => shareProject(shown)} />
      )}
      <IconButton icon="more-horiz" label={t('common.more')} onPress={() => showMenu(shown)} />
    </>
  );
  return (
    <Screen
      header={
        <Header
          title={t(query.data?.isOwn ? 'projects.detail.ownTitle' : 'projects.detail.title')}
          actions={actions}
        />
      }
    >
      <QueryView query={query}>
        {(project) => {
          if (project.isOwn) return <OwnProjectView project={project} />;
          if (project.state === 'expired') return <EndedProjectView project={project} />;
          const forgetContact = () => navigation.setParams({ contact: undefined });
          return (
            <LiveProjectView project={project} onAutoContact={params.contact ? forgetContact : undefined} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
