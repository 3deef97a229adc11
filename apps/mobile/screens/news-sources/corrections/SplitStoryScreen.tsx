import { t } from 'i18next';
import { newsRoutes, type NewsDetail } from '@investor-network/contract/news';
import { FormMultipleChoice } from '@/components/form/controls';
import type { ScreenProps } from '@/navigation/routes';
import { showCorrected } from '@/screens/news/use-story';
import { call } from '@/services/api';
import { useSavingForm } from '../use-saving-form';
import { CorrectionForm, CorrectionScreen } from './CorrectionForm';

function SplitForm({ story }: { story: NewsDetail }) {
  const form = useSavingForm({
    schema: newsRoutes.split.body,
    defaultValues: { reportIds: [] },
    async save(body) {
      showCorrected(await call(newsRoutes.split, { params: { id: story.id }, body }));
      return t('newsSources.split.done');
    },
  });
  const options = story.otherSources.map(({ id, headline, source }) => ({
    value: id,
    label: headline,
    hint: source.name,
  }));
  return (
    <CorrectionForm
      story={story}
      intro={t('newsSources.split.intro')}
      form={form}
      submitLabel={t('newsSources.split.title')}
    >
      <FormMultipleChoice
        control={form.control}
        name="reportIds"
        look="tiles"
        label={t('newsSources.split.reports')}
        options={options}
      />
    </CorrectionForm>
  );
}

export function SplitStoryScreen({ route }: ScreenProps<'SplitStory'>) {
  return <CorrectionScreen id={route.params.id} title={t('newsSources.split.title')} Form={SplitForm} />;
}
