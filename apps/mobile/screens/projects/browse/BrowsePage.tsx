import { useTranslation } from 'react-i18next';
import type { ListedProject } from '@investor-network/contract/projects';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/states';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { FreeOffer, PublishButton } from '../FreeOffer';
import { tagsOf } from '../ProjectPage';
import { ProjectRow } from '../ProjectRow';
import { PROJECTS_KEY } from '../queries';
import { facetsOf, listParam, NO_FILTER, type BrowseFilter } from './browse-filter';
import { BrowseFilters } from './BrowseFilters';

export function BrowsePage({
  filter,
  onChange,
}: {
  filter: BrowseFilter;
  onChange: (change: BrowseFilter) => void;
}) {
  const { t } = useTranslation();
  const q = filter.q?.trim() || undefined;
  const params = {
    ...Object.fromEntries(facetsOf(filter).map(({ name, ids }) => [name, listParam(ids)])),
    q,
  };
  const isFiltered = Object.values(params).some(Boolean);
  const list = usePagedQuery<ListedProject>({
    queryKey: [PROJECTS_KEY, 'list', 'browse'],
    path: '/projects',
    params,
    saved: !q,
  });

  const empty = isFiltered ? (
    <EmptyState
      icon="filter-alt-off"
      title={t('projects.browse.noMatch')}
      message={t('projects.browse.noMatchHint')}
    >
      <Button
        compact
        label={t('projects.browse.reset')}
        onPress={() => onChange({ ...NO_FILTER, q: undefined })}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="rocket-launch"
      title={t('projects.browse.none')}
      message={t('projects.browse.noneHint')}
    >
      <PublishButton />
    </EmptyState>
  );
  return (
    <PagedList
      key={JSON.stringify(params)}
      list={list}
      keyOf={(project) => project.id}
      renderItem={(project) => <ProjectRow project={project} tags={tagsOf(project)} />}
      header={
        <>
          {filter.q === undefined && <FreeOffer />}
          <BrowseFilters filter={filter} onChange={onChange} />
        </>
      }
      empty={empty}
    />
  );
}
