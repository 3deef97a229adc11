import { t } from 'i18next';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { newsRoutes, newsTagsFormSchema, type NewsDetail } from '@investor-network/contract/news';
import { withParents } from '@investor-network/contract/vocabulary';
import type { ScreenProps } from '@/navigation/routes';
import { showCorrected } from '@/screens/news/use-story';
import { call } from '@/services/api';
import { TagChoices } from '../TagChoices';
import { useSavingForm } from '../use-saving-form';
import { CorrectionForm, CorrectionScreen } from './CorrectionForm';

const schema = z.object({ tags: newsTagsFormSchema });

function TagsForm({ story }: { story: NewsDetail }) {
  const form = useSavingForm({
    schema,
    defaultValues: { tags: withParents(story) },
    async save({ tags }) {
      showCorrected(await call(newsRoutes.correctTags, { params: { id: story.id }, body: tags }));
      return t('newsSources.tags.corrected');
    },
  });
  return (
    <CorrectionForm story={story} intro={t('newsSources.tags.intro')} form={form}>
      <Controller
        control={form.control}
        name="tags"
        render={({ field }) => <TagChoices value={field.value} onChange={field.onChange} />}
      />
    </CorrectionForm>
  );
}

export function CorrectTagsScreen({ route }: ScreenProps<'CorrectTags'>) {
  return <CorrectionScreen id={route.params.id} title={t('newsSources.tags.correct')} Form={TagsForm} />;
}
