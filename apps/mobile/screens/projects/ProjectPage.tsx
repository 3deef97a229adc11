import { t } from 'i18next';
import { View } from 'react-native';
import { formatAmount } from '@investor-network/contract/money';
import type { Listing } from '@investor-network/contract/projects';
import type { Tags } from '@investor-network/contract/vocabulary';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { labelOf } from '@/i18n/vocabulary';
import { seekingOf } from './ProjectRow';

type Shown = Pick<
  Listing,
  'title' | 'summary' | 'industry' | 'region' | 'stage' | 'needs' | 'amountSought'
> & { currency: string | null };

export const tagsOf = ({ industry, region }: Shown): Tags => ({
  industries: industry ? [industry] : [],
  regions: region ? [region] : [],
  topics: [],
});

export function ProjectHeading({ project: { title, industry, region, stage } }: { project: Shown }) {
  const place = [industry && labelOf('industry', industry), region && labelOf('region', region)].filter(
    Boolean,
  );
  return (
    <View style={layout.stack}>
      <Text variant="tag" tone="gold">
        {place.join(' · ')}
        {stage && <Text tone="faint">{(place.length > 0 ? ' · ' : '') + labelOf('stage', stage)}</Text>}
      </Text>
      <Text variant="title" heading={2} selectable>
        {title || t('projects.mine.untitled')}
      </Text>
    </View>
  );
}

export function ProjectPitch({ project: { summary, needs, amountSought, currency } }: { project: Shown }) {
  const terms = [seekingOf(needs), amountSought && currency && formatAmount(amountSought, currency)].filter(
    Boolean,
  );
  return (
    <>
      <Text variant="reading" selectable>
        {summary}
      </Text>
      {terms.length > 0 && <Text variant="name">{terms.join(' · ')}</Text>}
    </>
  );
}
