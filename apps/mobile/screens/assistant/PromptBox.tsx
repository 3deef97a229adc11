import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PROMPT_LENGTH } from '@investor-network/contract/assistant';
import { ErrorBanner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { SendBox } from '@/components/SendBox';
import { Text } from '@/components/Text';
import { chooseProject, nameOf } from './ProjectChoices';
import { QuotaNotice } from './QuotaNotice';
import type { Prompt } from './use-prompt';

export function PromptBox({ prompt }: { prompt: Prompt }) {
  const { t } = useTranslation();
  const { project, canEdit, change } = prompt;
  return (
    <SendBox
      label={t('assistant.field')}
      sendLabel={t('assistant.send')}
      limit={PROMPT_LENGTH.max}
      value={prompt.isSending ? '' : prompt.content}
      readOnly={!canEdit}
      canSend={prompt.canSend}
      onChange={(content) => change({ content })}
      onSend={prompt.send}
      leading={
        <IconButton
          icon="attach-file"
          size="medium"
          label={t('assistant.project.attach')}
          disabled={!canEdit}
          onPress={() => chooseProject((chosen) => change({ project: chosen }))}
        />
      }
    >
      <ErrorBanner error={prompt.error} onRetry={prompt.send} />
      <QuotaNotice status={prompt.status} />
      {project && (
        <View style={layout.row}>
          <Icon name="work-outline" size="medium" tone="gold" />
          <Text variant="label" numberOfLines={1} style={layout.fill}>
            {nameOf(project)}
          </Text>
          <IconButton
            icon="close"
            size="medium"
            label={t('assistant.project.remove', { title: nameOf(project) })}
            disabled={!canEdit}
            onPress={() => change({ project: null })}
          />
        </View>
      )}
    </SendBox>
  );
}
