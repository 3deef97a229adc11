import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listingOf, type OwnProject } from '@investor-network/contract/projects';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Footer, ScrollBody } from '@/components/Screen';
import { useMe } from '@/context/me';
import { openPath } from '@/navigation/open';
import { ReportLink } from '@/screens/investors/report/ReportLink';
import { ProjectUpdates } from '@/screens/posts/PostList';
import { OwnDeckRow } from '../deck/DeckRow';
import { ListAgainSheet } from '../ListAgainSheet';
import { ListingView } from '../listing/ListingView';
import { RecentRounds } from '../listing/RecentRounds';
import { shareProject } from '../share-project';
import { statusOf } from '../status';
import { UnsentChanges } from '../UnsentChanges';
import { useDeleteProject } from '../use-delete-project';
import { Totals, ViewersByDay } from './ListingFigures';
import { StatusPanel } from './StatusPanel';

export function OwnProjectView({ project }: { project: OwnProject }) {
  const { t } = useTranslation();
  const me = useMe();
  const [isPaying, setIsPaying] = useState(false);
  const askToDelete = useDeleteProject();
  const { id, figures, deck } = project;
  const { name } = statusOf(project);

  const edit = { label: t('common.edit'), onPress: () => openPath(`/projects/${id}/edit`) };
  const pay = { label: t(`projects.mine.action.${name}`), onPress: () => setIsPaying(true) };
  const actions = {
    draft: [{ ...edit, label: t('projects.mine.action.draft') }],
    pending: [edit, pay],
    active: [{ label: t('common.share'), onPress: () => shareProject(project) }, edit],
    expired: [edit, pay],
    removed: [{ label: t('common.delete'), onPress: () => askToDelete(id, project) }],
  }[name];

  return (
    <>
      <ScrollBody>
        <UnsentChanges project={project} />
        <StatusPanel project={project} />
        {figures && <Totals figures={figures} />}
        {figures && <ReportLink projectId={id} />}
        {figures && (name === 'active' || figures.viewers > 0) && <ViewersByDay figures={figures} />}
        <ListingView
          id={id}
          listing={listingOf(project, project.pictureKey)}
          owner={me}
          deck={deck && <OwnDeckRow id={id} deck={deck} access={project.deckAccess} />}
        />
        <RecentRounds listing={project} />
        {figures && name !== 'removed' && <ProjectUpdates projectId={id} canPost={name === 'active'} />}
      </ScrollBody>
      <Footer>
        <View style={layout.row}>
          {actions.map((action, position) => (
            <Button
              key={action.label}
              {...action}
              kind={position === actions.length - 1 ? 'primary' : 'outline'}
              style={layout.fill}
            />
          ))}
        </View>
      </Footer>
      {isPaying && <ListAgainSheet project={project} onClose={() => setIsPaying(false)} />}
    </>
  );
}
