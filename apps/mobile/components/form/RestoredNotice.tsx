import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

interface RestoredNoticeProps {
  /** For an edit: the labels of the fields that differ from the stored record. */
  fields?: string[];
  onDiscard: () => void;
}

/** Says that unsent writing has come back, so that nobody sends it unawares. */
export function RestoredNotice({ fields, onDiscard }: RestoredNoticeProps) {
  const { t } = useTranslation();
  if (fields?.length === 0) return null;
  return (
    <Banner
      inset
      icon="history"
      message={fields ? t('drafts.restoredChanges', { fields: fields.join(', ') }) : t('drafts.restored')}
      action={{ label: t('drafts.discard'), onPress: onDiscard }}
    />
  );
}
