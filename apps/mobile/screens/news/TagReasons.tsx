import { t } from 'i18next';
import { use } from 'react';
import type { NewsDetail } from '@investor-network/contract/news';
import type { TagReason } from '@investor-network/contract/tagging';
import { SettingsRow, SettingsSection } from '@/components/rows';
import { listTags, tagLabel } from '@/screens/feed/facets';
import { TagFilterContext } from '@/screens/feed/TagLine';

const ICONS = { industries: 'domain', regions: 'public', topics: 'label-outline' } as const;

function explain({ basis, evidence }: TagReason) {
  const words = evidence.map((word) => t('feed.search.quoted', { words: word })).join(', ');
  return t(`news.why.${basis}`, { words });
}

/** Every tag of a story with its cause. Each opens the feed for that tag. */
export function TagReasons({ story }: { story: NewsDetail }) {
  const { pick } = use(TagFilterContext);
  if (story.reasons.length === 0) return null;
  return (
    <SettingsSection title={t('news.why.title')}>
      {listTags(story).map((tag) => (
        <SettingsRow
          key={tag.id}
          icon={ICONS[tag.facet]}
          label={tagLabel(tag)}
          hint={story.reasons
            .filter((reason) => reason.tag === tag.id)
            .map(explain)
            .join('. ')}
          onPress={() => pick(tag)}
        />
      ))}
    </SettingsSection>
  );
}
