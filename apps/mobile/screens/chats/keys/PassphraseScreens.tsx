import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { ENGINE_LIMITS } from '@investor-network/chat-engine/types';
import { FormField } from '@/components/form/controls';
import { FormScreen } from '@/components/form/FormScreen';
import { useApiForm } from '@/components/form/use-api-form';
import { Intro } from '@/components/Intro';
import { Point } from '@/components/Point';
import { toast } from '@/components/toast';
import { useChatSession } from '@/services/chat/hooks';
import { resetKeys, setPassphrase } from '@/services/chat/keys';

function newPassphraseSchema() {
  const { min, max } = ENGINE_LIMITS.passphrase;
  const rule = t('chatEngine.refusal.passphrase-length', ENGINE_LIMITS);
  return z
    .object({ passphrase: z.string().trim().min(min, rule).max(max, rule), repeated: z.string().trim() })
    .refine(({ passphrase, repeated }) => passphrase === repeated, {
      path: ['repeated'],
      message: t('chats.passphrase.mismatch'),
    });
}

interface NewPassphraseProps {
  submitLabel: string;
  doneMessage: string;
  save: (passphrase: string) => Promise<void>;
  children: ReactNode;
}

function NewPassphrase({ submitLabel, doneMessage, save, children }: NewPassphraseProps) {
  const navigation = useNavigation();
  const form = useApiForm({
    schema: newPassphraseSchema(),
    defaultValues: { passphrase: '', repeated: '' },
    async onSubmit({ passphrase }) {
      await save(passphrase);
      toast.success(doneMessage);
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  // With autofill on, a password manager would store it over the account's password.
  const secret = { control: form.control, password: true, autoComplete: 'off' } as const;
  return (
    <FormScreen form={form} submitLabel={submitLabel}>
      {children}
      <FormField
        {...secret}
        name="passphrase"
        label={t('chats.passphrase.field')}
        hint={t('chats.passphrase.hint')}
        onSubmitEditing={() => form.form.setFocus('repeated')}
      />
      <FormField
        {...secret}
        name="repeated"
        label={t('chats.passphrase.repeat')}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

export function PassphraseScreen() {
  // Saving must not reword the screen as it closes.
  const [isChange] = useState(useChatSession().hasPassphrase);
  return (
    <NewPassphrase
      submitLabel={t('chats.passphrase.save')}
      doneMessage={t('chats.passphrase.saved')}
      save={setPassphrase}
    >
      <Intro title={t(isChange ? 'chats.passphrase.changeTitle' : 'chats.passphrase.setTitle')}>
        {t(isChange ? 'chats.passphrase.changeIntro' : 'chats.passphrase.intro')}
      </Intro>
    </NewPassphrase>
  );
}

export function ResetKeysScreen() {
  return (
    <NewPassphrase submitLabel={t('chats.reset.action')} doneMessage={t('chats.reset.done')} save={resetKeys}>
      <Intro title={t('chats.reset.title')}>{t('chats.reset.intro')}</Intro>
      <Point icon="warning-amber" tone="danger">
        {t('chats.reset.history')}
      </Point>
      <Point icon="people-outline">{t('chats.reset.peers')}</Point>
      <Point icon="devices">{t('chats.reset.devices')}</Point>
    </NewPassphrase>
  );
}
