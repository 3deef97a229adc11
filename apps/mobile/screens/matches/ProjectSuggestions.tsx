import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { SkeletonRows } from '@/components/states';
import { SectionLabel, Text } from '@/components/Text';
import { MatchRow } from './MatchRow';
import { useSuggestions } from './queries';

/** The members who best match one's own live project. It stands in a `ScrollBody`. */
export function ProjectSuggestions({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const { items, error, refresh } = useSuggestions(projectId);
  return (
    <>
      <SectionLabel>{t('matches.suggestions.title')}</SectionLabel>
      <ErrorBanner error={error} onRetry={() => void refresh()} />
      {items?.length === 0 && <Text tone="supporting">{t('matches.suggestions.none')}</Text>}
      <View style={styles.rows}>
        {!items && !error && <SkeletonRows shape="person" count={2} />}
        {items?.map((match) => (
          <MatchRow key={match.targetId} match={match} ownProjectId={projectId} />
        ))}
      </View>
    </>
  );
}

// Rows bring their own gutter.
const styles = StyleSheet.create({ rows: { marginHorizontal: -space.gutter, marginTop: -space.gutter } });
