import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  COUNTED_DAYS,
  FACETS,
  NO_FILTER,
  type Facet,
  type FeedFilter,
} from '@investor-network/contract/feed-filter';
import { space } from '@investor-network/design-tokens';
import { ActionPair } from '@/components/ActionPair';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/form/Field';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { openTab } from '@/navigation/open';
import type { ScreenProps } from '@/navigation/routes';
import { CompanySearch } from '../follows/CompanySearch';
import { linkOf, locationOf } from '../location';
import { canBecomeView, requestOf, selectionOf, wholeFilter } from '../selection';
import { useCounts } from '../use-counts';
import { nameNewView, openView } from '../ViewList';
import { updateView, useViews } from '../views';
import { FacetChoices } from './FacetChoices';

/** Choices change only the counts until the member asks for the results. */
export function FilterScreen({ route: { params = {} } }: ScreenProps<'FeedFilter'>) {
  const { t } = useTranslation();
  const me = useMe();
  const view = useViews().data?.find(({ id }) => id === params.view);
  const { page, filter: opened } = selectionOf(locationOf(params), []);
  const [chosen, setChosen] = useState(opened);
  const [typed, setTyped] = useState('');
  const filter = { ...chosen, kinds: view?.filter.kinds ?? [] };
  const selection = { page, filter };
  const { data: counts, error, isPlaceholderData } = useCounts(selection);
  const updating = useMutation({
    mutationFn: (id: string) => updateView(id, { filter: wholeFilter(selection, me) }),
    onSuccess: openView,
  });

  const scroller = useRef<ScrollView>(null);
  const facetToShow = useRef(params.facet === FACETS[0] ? undefined : params.facet);
  const showIfAsked = (facet: Facet, { nativeEvent }: LayoutChangeEvent) => {
    if (facet !== facetToShow.current) return;
    facetToShow.current = undefined;
    scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  };

  function choose(next: FeedFilter) {
    // Funding opens its rounds beneath the topics, where they would be out of sight.
    if (next.topics.includes('funding') && !chosen.topics.includes('funding')) facetToShow.current = 'topics';
    setChosen(next);
  }

  function show() {
    const asSaved = view && selectionOf({ page: view.id, filter: NO_FILTER }, [view]);
    if (asSaved && JSON.stringify(requestOf(asSaved)) === JSON.stringify(requestOf(selection)))
      openView(view);
    else openTab('Feed', linkOf(selection));
  }

  const total = error || isPlaceholderData ? undefined : counts?.total;
  const showLabel = !total
    ? t('feed.filter.show')
    : t(page === 'saved' ? 'feed.filter.showSaved' : 'feed.filter.showCount', { count: total });
  const saveAction = view
    ? { label: t('feed.views.update'), onPress: () => updating.mutate(view.id) }
    : { label: t('feed.views.save'), onPress: () => nameNewView(wholeFilter(selection, me)) };

  return (
    <Screen
      header={
        <Header
          closes
          title={view ? view.name : t('feed.filter.title')}
          actions={
            <Button compact kind="quiet" label={t('common.reset')} onPress={() => setChosen(NO_FILTER)} />
          }
        />
      }
      footer={
        <>
          <ErrorBanner error={updating.error} />
          <ActionPair
            main={{ label: showLabel, onPress: show }}
            other={canBecomeView(selection) && saveAction}
          />
        </>
      }
    >
      <View style={styles.search}>
        <SearchField label={t('feed.filter.find')} value={typed} onChangeText={setTyped} />
      </View>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {chosen.search !== '' && (
          <View style={layout.wrap}>
            <Chip
              selected
              label={t('feed.search.quoted', { words: chosen.search })}
              onPress={() => setChosen({ ...chosen, search: '' })}
            />
          </View>
        )}
        {FACETS.map((facet) => (
          <View key={facet} onLayout={(event) => showIfAsked(facet, event)}>
            <FacetChoices facet={facet} filter={chosen} onChange={choose} counts={counts} typed={typed} />
          </View>
        ))}
        {typed.trim() !== '' && <CompanySearch typed={typed} />}
        <Text variant="caption" tone="faint" style={styles.note}>
          {error
            ? t('feed.filter.uncounted')
            : t(page === 'saved' ? 'feed.filter.countedSaved' : 'feed.filter.counted', {
                count: COUNTED_DAYS,
              })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
  body: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  note: { marginTop: space.lg },
});
