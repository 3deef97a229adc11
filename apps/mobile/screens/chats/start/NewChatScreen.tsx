import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '@/components/Header';
import { SettingsRow } from '@/components/rows';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/toast';
import type { ScreenProps } from '@/navigation/routes';
import { enterNewRoom } from '../open-chat';
import { openDirectChat, useChatSummary } from '../queries';
import { MemberPicker } from './MemberPicker';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const { t } = useTranslation();
  const federates = useChatSummary()?.federates;
  const { mutate } = useMutation({ mutationFn: openDirectChat, onError: toast.error });
  return (
    <Screen header={<Header title={t('chats.start.title')} />}>
      <MemberPicker onPick={({ id }) => mutate(id, { onSuccess: enterNewRoom })}>
        <View>
          <SettingsRow
            icon="group-add"
            label={t('chats.group.new')}
            onPress={() => navigation.navigate('NewGroup')}
          />
          {federates && (
            <SettingsRow
              icon="public"
              label={t('chats.remote.row')}
              hint={t('chats.remote.hint')}
              onPress={() => navigation.navigate('RemoteChat')}
            />
          )}
        </View>
      </MemberPicker>
    </Screen>
  );
}
