import { t } from 'i18next';
import { feedRoutes } from '@investor-network/contract/feed';
import { projectRoutes } from '@investor-network/contract/projects';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SettingsRow, SettingsSection } from '@/components/rows';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { Spinner } from '@/components/states';
import { Text } from '@/components/Text';
import { usePagedRoute, type Paged } from '@/hooks/use-paged-query';
import type { AttachedProject } from './use-prompt';

type Choose = (project: AttachedProject) => void;

export const nameOf = ({ title }: AttachedProject) => title || t('projects.mine.untitled');

function Choices({
  heading,
  list,
  onChoose,
}: {
  heading: string;
  list: Paged<AttachedProject>;
  onChoose: Choose;
}) {
  const { items, error, hasMore, loadMore, refresh } = list;
  if (error) return <ErrorBanner error={error} onRetry={refresh} />;
  if (!items) return <Spinner />;
  if (items.length === 0) return null;
  return (
    <SettingsSection title={heading}>
      {items.map(({ id, title }) => (
        <SettingsRow
          key={id}
          label={nameOf({ id, title })}
          trailing={null}
          onPress={() => onChoose({ id, title })}
        />
      ))}
      {hasMore && <Button compact kind="quiet" label={t('assistant.project.more')} onPress={loadMore} />}
    </SettingsSection>
  );
}

function OwnAndSavedChoices({ onChoose }: { onChoose: Choose }) {
  const own = usePagedRoute(projectRoutes.mine, { queryKey: ['assistant', 'projects', 'own'] });
  const saved = usePagedRoute(feedRoutes.page, {
    queryKey: ['assistant', 'projects', 'saved'],
    query: { scope: 'saved', kind: 'project' },
  });
  const savedProjects = saved.items?.filter((item) => item.kind === 'project');
  return (
    <>
      <Choices heading={t('assistant.project.own')} list={own} onChoose={onChoose} />
      <Choices
        heading={t('assistant.project.saved')}
        list={{ ...saved, items: savedProjects }}
        onChoose={onChoose}
      />
    </>
  );
}

export function chooseProject(onChoose: Choose) {
  const choose: Choose = (project) => {
    closeSheet();
    onChoose(project);
  };
  openSheet(
    t('assistant.project.attach'),
    <SheetBody>
      <OwnAndSavedChoices onChoose={choose} />
      <Text variant="note" tone="supporting">
        {t('assistant.project.others')}
      </Text>
    </SheetBody>,
  );
}
