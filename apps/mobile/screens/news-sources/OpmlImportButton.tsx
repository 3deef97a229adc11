import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newsSourceRoutes, type OpmlImport } from '@investor-network/contract/news';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { SettingsRow, SettingsSection } from '@/components/rows';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { call } from '@/services/api';
import { formFile } from '@/services/form-file';
import { refreshSourceList } from './queries';

async function upload(uri: string) {
  const body = new FormData();
  body.append('file', await formFile(uri));
  return call(newsSourceRoutes.importOpml, { body });
}

function Outcome({ added, alreadyListed, refused }: OpmlImport) {
  const { t } = useTranslation();
  return (
    <SheetBody footer={<Button label={t('common.done')} onPress={closeSheet} />}>
      <View style={layout.tight}>
        <Text>{t('newsSources.opml.added', { count: added })}</Text>
        {alreadyListed > 0 && (
          <Text tone="supporting">{t('newsSources.opml.alreadyListed', { count: alreadyListed })}</Text>
        )}
      </View>
      {refused.length > 0 && (
        <SettingsSection title={t('newsSources.opml.refused')}>
          {refused.map(({ name, reason }, position) => (
            <SettingsRow key={position} label={name} hint={reason} />
          ))}
        </SettingsSection>
      )}
    </SheetBody>
  );
}

export function OpmlImportButton() {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: upload,
    onError: toast.error,
    onSuccess(outcome) {
      refreshSourceList();
      openSheet(t('newsSources.opml.title'), <Outcome {...outcome} />);
    },
  });
  // Any type of file may be chosen, because phones know no media type for .opml.
  const choose = () =>
    getDocumentAsync().then(({ assets }) => assets?.[0] && mutate(assets[0].uri), toast.error);
  return (
    <Button
      kind="outline"
      label={t('newsSources.opml.import')}
      busy={isPending}
      onPress={choose}
      style={layout.fill}
    />
  );
}
