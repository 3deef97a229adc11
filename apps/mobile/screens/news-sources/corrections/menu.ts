import { t } from 'i18next';
import type { NewsDetail } from '@investor-network/contract/news';
import type { MenuItem } from '@/components/prompts';
import { openPath } from '@/navigation/open';

/** What a moderator can do to a story. */
export function correctionMenuItems({ id, otherSources }: NewsDetail): (MenuItem | false)[] {
  const open = (part: string) => () => openPath(`/news/${id}/${part}`);
  return [
    { label: t('newsSources.tags.correct'), icon: 'label-outline', onPress: open('tags') },
    { label: t('newsSources.event.correct'), icon: 'edit', onPress: open('event') },
    otherSources.length > 0 && {
      label: t('newsSources.split.title'),
      icon: 'call-split',
      onPress: open('split'),
    },
  ];
}
