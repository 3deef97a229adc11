import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import type { NewsDetail } from '@investor-network/contract/news';
import { tagsSchema } from '@investor-network/contract/vocabulary';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { api } from '@/services/api';
import { TagChoices } from './TagChoices';

type OnCorrected = (story: NewsDetail) => void;

function CorrectTags({ story, onCorrected }: { story: NewsDetail; onCorrected: OnCorrected }) {
  const [tags, setTags] = useState(() => tagsSchema.parse(story));
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.put<NewsDetail>(`/news/${story.id}/tags`, tags),
    onSuccess(corrected) {
      onCorrected(corrected);
      closeSheet();
      toast.success(t('newsSources.tags.corrected'));
    },
  });
  return (
    <SheetBody
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('common.save')} busy={isPending} onPress={() => mutate()} />
        </>
      }
    >
      <Text variant="note" tone="supporting">
        {t('newsSources.tags.intro')}
      </Text>
      <TagChoices value={tags} onChange={setTags} />
    </SheetBody>
  );
}

/** For moderators. */
export function openCorrectTags(story: NewsDetail, onCorrected: OnCorrected) {
  openSheet(t('newsSources.tags.correct'), <CorrectTags story={story} onCorrected={onCorrected} />);
}
