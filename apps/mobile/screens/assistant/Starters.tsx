import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ASSISTANT_JOBS, type AssistantJob } from '@investor-network/contract/assistant';
import { Icon, type IconName } from '@/components/Icon';
import { SettingsRow } from '@/components/rows';
import { ScrollBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { labelOf } from '@/i18n/vocabulary';
import { chooseProject } from './ProjectChoices';
import type { Prompt } from './use-prompt';

const ICONS: Record<AssistantJob, IconName> = {
  question: 'help-outline',
  market: 'show-chart',
  proposal: 'description',
  research: 'travel-explore',
};

/** The assistant's jobs. Choosing one offers its starter prompt, to edit and send. */
export function Starters({ prompt }: { prompt: Prompt }) {
  const { t } = useTranslation();
  const [industry = 'technology'] = useMe().industries;
  const starterOf = (job: AssistantJob): string =>
    t(`assistant.jobs.${job}.starter`, { industry: labelOf('industry', industry).toLowerCase() });

  function choose(job: AssistantJob) {
    const hasOwnWords =
      prompt.content.trim() !== '' && prompt.content !== (prompt.job && starterOf(prompt.job));
    prompt.change(hasOwnWords ? { job } : { job, content: starterOf(job) });
    if (job === 'proposal' && !prompt.project) chooseProject((project) => prompt.change({ project }));
  }

  return (
    <ScrollBody>
      <Text variant="title" heading={2}>
        {t('assistant.intro')}
      </Text>
      <View>
        {ASSISTANT_JOBS.map((job) => (
          <SettingsRow
            key={job}
            icon={ICONS[job]}
            label={t(`assistant.jobs.${job}.name`)}
            hint={t(`assistant.jobs.${job}.hint`)}
            trailing={job === prompt.job ? <Icon name="check" /> : null}
            onPress={prompt.canEdit ? () => choose(job) : undefined}
          />
        ))}
      </View>
    </ScrollBody>
  );
}
