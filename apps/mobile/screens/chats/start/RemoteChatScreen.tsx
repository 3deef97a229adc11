import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { remoteChatFormSchema } from '@investor-network/contract/chat';
import { chatRoutes } from '@investor-network/contract/chat-routes';
import { FormField } from '@/components/form/controls';
import { FormScreen } from '@/components/form/FormScreen';
import { useApiForm } from '@/components/form/use-api-form';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { SectionLabel, Text } from '@/components/Text';
import { call } from '@/services/api';
import { useChatSession } from '@/services/chat/hooks';
import { enterNewRoom } from '../open-chat';

export function RemoteChatScreen() {
  const { t } = useTranslation();
  const { device } = useChatSession();
  const form = useApiForm({
    schema: remoteChatFormSchema,
    defaultValues: { matrixId: '' },
    onSubmit: (body) => call(chatRoutes.openRemote, { body }).then(enterNewRoom),
  });
  return (
    <FormScreen
      form={form}
      header={<Header title={t('chats.remote.title')} />}
      submitLabel={t('chats.remote.action')}
    >
      <Text tone="supporting">{t('chats.remote.intro')}</Text>
      <FormField
        control={form.control}
        name="matrixId"
        label={t('chats.remote.field')}
        placeholder={t('chats.remote.example')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
      {device && (
        <View style={layout.panel}>
          <SectionLabel>{t('chats.remote.ownId')}</SectionLabel>
          <Text selectable>{device.userId}</Text>
        </View>
      )}
    </FormScreen>
  );
}
