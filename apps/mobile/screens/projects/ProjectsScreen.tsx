import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { TabHeader } from '@/components/Header';
import { PageTabs } from '@/components/PageTabs';
import { Screen } from '@/components/Screen';
import { SearchBar } from '@/components/SearchBar';
import type { TabProps } from '@/navigation/routes';
import { ExportShortlistButton, ShortlistPage } from '@/screens/investors/shortlist/ShortlistPage';
import { MatchesPage } from '@/screens/matches/MatchesPage';
import { BrowsePage } from './browse/BrowsePage';
import { MinePage } from './MinePage';

const PAGES = ['browse', 'shortlist', 'mine', 'matches'] as const;

export function ProjectsScreen({ route, navigation }: TabProps<'Projects'>) {
  const { t } = useTranslation();
  const { page: linkedPage, type, status, ...filter } = route.params ?? {};
  const page = PAGES.find((name) => name === linkedPage) ?? 'browse';
  const isSearching = page === 'browse' && filter.q !== undefined;
  const search = (
    <IconButton
      icon={isSearching ? 'close' : 'search'}
      label={t(isSearching ? 'projects.browse.closeSearch' : 'projects.browse.search')}
      onPress={() => navigation.setParams({ page: 'browse', q: isSearching ? undefined : '' })}
    />
  );
  return (
    <Screen
      header={
        <TabHeader
          title={t('projects.title')}
          actions={page === 'shortlist' ? <ExportShortlistButton /> : search}
        />
      }
    >
      <PageTabs
        pages={PAGES.map((value) => ({ value, label: t(`projects.pages.${value}`) }))}
        value={page}
        onChange={(chosen) => navigation.setParams({ page: chosen })}
      />
      {isSearching && (
        <SearchBar
          label={t('projects.browse.search')}
          search={filter.q ?? ''}
          onSearch={(q) => navigation.setParams({ q })}
        />
      )}
      {page === 'browse' && (
        <BrowsePage filter={filter} onChange={(change) => navigation.setParams(change)} />
      )}
      {page === 'shortlist' && (
        <ShortlistPage
          linkedStatus={status}
          onChange={(chosen) => navigation.setParams({ status: chosen })}
        />
      )}
      {page === 'mine' && <MinePage />}
      {page === 'matches' && (
        <MatchesPage linkedType={type} onChange={(chosen) => navigation.setParams({ type: chosen })} />
      )}
    </Screen>
  );
}
