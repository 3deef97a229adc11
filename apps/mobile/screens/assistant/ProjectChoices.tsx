import { t } from 'i18next';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SettingsRow, SettingsSection } from '@/components/rows';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { Spinner } from '@/components/states';
import { Text } from '@/components/Text';
import { usePagedQuery } from '@/hooks/use-paged-query';
import type { AttachedProject } from './use-prompt';

type Choose = (project: AttachedProject) => void;

const LISTS = {
  own: { path: '/projects/mine' },
  saved: { path: '/feed', params: { scope: 'saved', kind: 'project' } },
};

export const nameOf = ({ title }: AttachedProject) => title || t('projects.mine.untitled');

function Choices({ list, onChoose }: { list: keyof typeof LISTS; onChoose: Choose }) {
  const { items, error, hasMore, loadMore, refresh } = usePagedQuery<AttachedProject>({
    queryKey: ['assistant', 'projects', list],
    ...LISTS[list],
  });
  if (error) return <ErrorBanner error={error} onRetry={refresh} />;
  if (!items) return <Spinner />;
  if (items.length === 0) return null;
  return (
    <SettingsSection title={t(`assistant.project.${list}`)}>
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

export function chooseProject(onChoose: Choose) {
  const choose: Choose = (project) => {
    closeSheet();
    onChoose(project);
  };
  openSheet(
    t('assistant.project.attach'),
    <SheetBody>
      <Choices list="own" onChoose={choose} />
      <Choices list="saved" onChoose={choose} />
      <Text variant="note" tone="supporting">
        {t('assistant.project.others')}
      </Text>
    </SheetBody>,
  );
}
