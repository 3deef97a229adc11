import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MATCH_TYPES, type MatchType } from '@investor-network/contract/matches';
import { Button } from '@/components/Button';
import { Chip, ChipBar } from '@/components/Chip';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/states';
import { useRefreshOnReturn } from '@/hooks/use-refresh-on-return';
import { openPath } from '@/navigation/open';
import { MatchRow } from './MatchRow';
import { refreshMatches, useMatches } from './queries';

interface MatchesPageProps {
  /** As the link gives it. */
  linkedType: string | undefined;
  onChange: (type: MatchType | undefined) => void;
}

export function MatchesPage({ linkedType, onChange }: MatchesPageProps) {
  const { t } = useTranslation();
  const type = MATCH_TYPES.find((known) => known === linkedType);
  const list = useMatches(type);
  useRefreshOnReturn(refreshMatches);
  return (
    <>
      <View role="radiogroup" aria-label={t('matches.types.label')}>
        <ChipBar>
          {[undefined, ...MATCH_TYPES].map((choice) => (
            <Chip
              key={choice ?? 'all'}
              role="radio"
              label={t(`matches.types.${choice ?? 'all'}`)}
              selected={choice === type}
              onPress={() => onChange(choice)}
            />
          ))}
        </ChipBar>
      </View>
      <PagedList
        key={type}
        list={list}
        keyOf={(match) => match.targetId}
        getItemType={(match) => match.targetType}
        renderItem={(match) => <MatchRow match={match} />}
        skeleton="person"
        empty={
          <EmptyState icon="join-inner" title={t('matches.none')} message={t('matches.noneHint')}>
            <Button compact label={t('matches.editProfile')} onPress={() => openPath('/settings/profile')} />
          </EmptyState>
        }
      />
    </>
  );
}
