import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { feedRoutes, type FeedCompany, type FeedItem } from '@investor-network/contract/feed';
import { filterToParams } from '@investor-network/contract/feed-filter';
import { space } from '@investor-network/design-tokens';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { SectionLabel } from '@/components/Text';
import { CompactItemRow } from '@/screens/feed/CompactItemRow';
import { CompactRow } from '@/screens/feed/CompactRow';
import { listTags, tagLabel, type TagLists } from '@/screens/feed/facets';
import { FEED_LISTS_KEY } from '@/screens/feed/keys';
import { call } from '@/services/api';
import { shortAge } from '@/services/dates';
import { openExternalLink } from '@/services/links';
import type { Story } from './use-story';

// These sections add to a story, so one that cannot be loaded is left out.

const SHOWN = 3;

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <View style={layout.gutter}>
        <SectionLabel>{title}</SectionLabel>
      </View>
      {children}
    </View>
  );
}

const rowsFor = (items: FeedItem[]) =>
  items.slice(0, SHOWN).map((item) => <CompactItemRow key={item.id} item={item} />);

/** A copy that an earlier version saved on the device has no dates. */
export function OtherReports({ story: { otherSources } }: { story: Story }) {
  if (otherSources.length === 0) return null;
  return (
    <Section title={t('news.otherSources')}>
      {otherSources.map(({ source, headline, url, publishedAt }) => (
        <CompactRow
          key={`${source.id} ${url}`}
          title={headline}
          details={[source.name, publishedAt && shortAge(publishedAt)]}
          icon="open-in-new"
          onOpen={() => openExternalLink(url)}
        />
      ))}
    </Section>
  );
}

/** Sector and country first. A project need name neither, so the industry and region come next. */
function fieldsOf({ industries, sectors, regions, countries }: Story): TagLists[] {
  const places = { regions: regions.filter((region) => region !== 'global') };
  const wide = { industries, ...places };
  if (sectors.length + countries.length === 0) return [wide];
  return [
    {
      ...(sectors.length > 0 ? { sectors } : { industries }),
      ...(countries.length > 0 ? { countries } : places),
    },
    wide,
  ];
}

export function LiveProjects({ story }: { story: Story }) {
  const fields = fieldsOf(story);
  const { data } = useQuery({
    queryKey: [...FEED_LISTS_KEY, 'projects beside', fields],
    async queryFn({ signal }) {
      for (const tags of fields) {
        const query = { ...filterToParams({ ...tags, kinds: ['project'] }), limit: SHOWN };
        const { items } = await call(feedRoutes.page, { query, signal });
        if (items.length > 0) return { items, tags };
      }
      return null;
    },
    enabled: story.industries.length > 0,
  });
  if (!data?.items.length) return null;
  const areRaising = data.items.every((item) => 'amountSought' in item && item.amountSought);
  const tags = listTags(data.tags).map(tagLabel).join(', ');
  return (
    <Section title={t(areRaising ? 'news.raisingIn' : 'news.projectsIn', { tags })}>
      {rowsFor(data.items)}
    </Section>
  );
}

export function EarlierStories({ story, company: { name, key } }: { story: Story; company: FeedCompany }) {
  const navigation = useNavigation();
  const { data } = useQuery({
    queryKey: [...FEED_LISTS_KEY, 'stories on', key],
    queryFn: ({ signal }) => call(feedRoutes.page, { query: { company: name, kind: 'news' }, signal }),
  });
  const others = data?.items.filter(({ id }) => id !== story.id) ?? [];
  const earlier = others.filter(({ publishedAt }) => publishedAt <= story.publishedAt);
  const everything = others.length > Math.min(earlier.length, SHOWN) && (
    <Button
      compact
      kind="quiet"
      label={t('news.allOn', { name })}
      onPress={() => navigation.navigate('Company', { name, key })}
    />
  );
  if (earlier.length === 0) return everything;
  return (
    <Section title={t('news.earlier', { name })}>
      {rowsFor(earlier)}
      {everything}
    </Section>
  );
}

const styles = StyleSheet.create({ section: { marginHorizontal: -space.gutter } });
