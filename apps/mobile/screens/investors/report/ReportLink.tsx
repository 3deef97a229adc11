import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/rows';
import { openPath } from '@/navigation/open';

export function ReportLink({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  return (
    <SettingsRow
      icon="insights"
      label={t('investors.report.title')}
      hint={t('investors.report.open')}
      onPress={() => openPath(`/projects/${projectId}/report`)}
    />
  );
}
