import { useTranslation } from 'react-i18next';
import type { FeedPreview } from '@investor-network/contract/news';
import { SettingsRow, SettingsSection } from '@/components/rows';
import { Text } from '@/components/Text';
import { longAge } from '@/services/dates';

export function FeedPreviewList({ preview, isMixed }: { preview: FeedPreview; isMixed: boolean }) {
  const { t } = useTranslation();
  const { items, itemCount: count, businessCount: kept } = preview;
  const dateOf = (instant: string | null) => (instant ? longAge(instant) : t('newsSources.preview.undated'));
  return (
    <SettingsSection title={t('newsSources.preview.title')}>
      <Text variant="note" tone="supporting">
        {isMixed && count > 0
          ? t('newsSources.preview.kept', { kept, count })
          : t('newsSources.preview.count', { count })}
      </Text>
      {items.map(({ headline, publishedAt, isBusiness }, position) => (
        <SettingsRow
          key={position}
          label={headline}
          hint={isMixed && !isBusiness ? t('newsSources.preview.leftOut') : dateOf(publishedAt)}
        />
      ))}
    </SettingsSection>
  );
}
