import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/rows';
import { useMe } from '@/context/me';
import { openPath } from '@/navigation/open';

export function InvestorSettings() {
  const { t } = useTranslation();
  return (
    <>
      {useMe().role === 'investor' && (
        <SettingsRow
          icon="tune"
          label={t('investors.criteria.title')}
          hint={t('investors.criteria.hint')}
          onPress={() => openPath('/settings/investing')}
        />
      )}
      <SettingsRow
        icon="visibility-off"
        label={t('investors.pass.list')}
        onPress={() => openPath('/settings/passed')}
      />
    </>
  );
}
