import { t } from 'i18next';
import { View } from 'react-native';
import type { MatchReason } from '@investor-network/contract/matches';
import { Icon, type IconName } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { labelOf } from '@/i18n/vocabulary';

const ICONS: Record<MatchReason['kind'], IconName> = {
  industries: 'domain',
  regions: 'public',
  'seeks-you': 'person-search',
  'you-seek': 'flag',
};

const listed = (labels: string[]) => ({ count: labels.length, list: labels.join(', ') });

function wordsFor(reason: MatchReason): string {
  switch (reason.kind) {
    case 'industries':
      return t('matches.reasons.industries', listed(reason.shared.map((id) => labelOf('industry', id))));
    case 'regions':
      return t('matches.reasons.regions', listed(reason.shared.map((id) => labelOf('region', id))));
    case 'seeks-you':
      return t('matches.reasons.seeksYou', { roles: t(`matches.reasons.roles.${reason.role}`) });
    case 'you-seek':
      return t('matches.reasons.youSeek', { roles: t(`matches.reasons.roles.${reason.role}`) });
  }
}

export function MatchReasons({ reasons }: { reasons: MatchReason[] }) {
  return (
    <View style={layout.tight}>
      {reasons.map((reason) => (
        <View key={reason.kind} style={layout.row}>
          <Icon name={ICONS[reason.kind]} size="small" tone="faint" />
          <Text variant="note" tone="supporting" style={layout.shrink}>
            {wordsFor(reason)}
          </Text>
        </View>
      ))}
    </View>
  );
}
