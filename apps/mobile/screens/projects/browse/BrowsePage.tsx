import { useTranslation } from 'react-i18next';
import { projectRoutes } from '@investor-network/contract/projects';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/states';
import { useMe } from '@/context/me';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { CriteriaPrompt } from '@/screens/investors/CriteriaPrompt';
import { FreeOffer, PublishButton } from '../FreeOffer';
import { ProjectRow, tagsOf } from '../ProjectRow';
import { PROJECTS_KEY } from '../queries';
import { choicesIn, NO_FILTER, paramsOf, type BrowseFilter } from './browse-filter';
import { BrowseFilters } from './BrowseFilters';

export function BrowsePage({
  filter,
  onChange,
}: {
  filter: BrowseFilter;
  onChange: (change: BrowseFilter) => void;
}) {
  const { t } = useTranslation();
  const { role } = useMe();
  // Investors and analysts come here to read. Mine still has the offer.
  const isBuilder = role === 'founder' || role === 'entrepreneur';
  const q = filter.q?.trim() || undefined;
  const params = {
    ...paramsOf(choicesIn(filter)),
    q,
  };
  const isFiltered = Object.values(params).some(Boolean);
  const list = usePagedRoute(projectRoutes.browse, {
    queryKey: [PROJECTS_KEY, 'list', 'browse'],
    query: params,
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
          {filter.q === undefined && isBuilder && <FreeOffer />}
          {filter.q === undefined && <CriteriaPrompt />}
          <BrowseFilters filter={filter} onChange={onChange} />
        </>
      }
      empty={empty}
    />
  );
}
