import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHAT_LIMITS, groupFormSchema, type Chat } from '@investor-network/contract/chat';
import { chatRoutes } from '@investor-network/contract/chat-routes';
import type { MemberSummary } from '@investor-network/contract/members';
import { Button } from '@/components/Button';
import { Chip, ChipBar } from '@/components/Chip';
import { FormField } from '@/components/form/controls';
import { FieldNote } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { useApiForm } from '@/components/form/use-api-form';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/Text';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { call } from '@/services/api';
import { enterNewRoom } from '../open-chat';
import { MemberPicker } from './MemberPicker';

export function NewGroupScreen() {
  const { t } = useTranslation();
  const [members, setMembers] = useState<MemberSummary[]>([]);
  const [isNaming, setIsNaming] = useState(false);
  const [created, setCreated] = useState<Chat>();
  const { control, submit, error, isSubmitting } = useApiForm({
    schema: groupFormSchema,
    defaultValues: { name: '', memberIds: [] },
    onSubmit: (body) => call(chatRoutes.createGroup, { body }).then(setCreated),
  });
  const { field, fieldState } = useController({ control, name: 'memberIds' });

  useDiscardGuard(members.length > 0 && !created);
  // After the render that lifts the guard.
  useEffect(() => created && enterNewRoom(created), [created]);

  function toggle(member: MemberSummary) {
    const others = members.filter(({ id }) => id !== member.id);
    const chosen = others.length < members.length ? others : [member, ...members];
    setMembers(chosen);
    field.onChange(chosen.map(({ id }) => id));
  }

  const chips = members.map((member) => (
    <Chip key={member.id} selected label={member.displayName} onPress={() => toggle(member)} />
  ));

  // Two steps, since a list and a second field do not both fit above a keyboard.
  if (!isNaming) {
    return (
      <Screen
        header={<Header title={t('chats.group.new')} />}
        footer={
          <Button
            label={t('common.continue')}
            disabled={members.length === 0}
            onPress={() => setIsNaming(true)}
          />
        }
      >
        {chips.length > 0 && <ChipBar>{chips}</ChipBar>}
        <MemberPicker chosenIds={field.value} onPick={toggle} />
      </Screen>
    );
  }
  return (
    <FormScreen
      form={{ submit, error, isSubmitting }}
      header={<Header title={t('chats.group.new')} onBack={() => setIsNaming(false)} />}
      submitLabel={t('chats.group.create')}
    >
      <FormField
        control={control}
        name="name"
        label={t('chats.group.name')}
        hint={t('chats.group.nameHint')}
        limit={CHAT_LIMITS.groupName.max}
        autoFocus
        onSubmitEditing={submit}
      />
      <SectionLabel>{t('chats.group.members')}</SectionLabel>
      <View style={layout.wrap}>{chips}</View>
      <FieldNote error={fieldState.error?.message} />
    </FormScreen>
  );
}
