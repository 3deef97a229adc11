import { t } from 'i18next';
import type { ComponentType, ReactNode } from 'react';
import type { NewsDetail } from '@investor-network/contract/news';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Footer, Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { useStory } from '@/screens/news/use-story';

interface CorrectionScreenProps {
  id: string;
  title: string;
  Form: ComponentType<{ story: NewsDetail }>;
}

export function CorrectionScreen({ id, title, Form }: CorrectionScreenProps) {
  const query = useStory(id);
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query}>{(story) => <Form story={story} />}</QueryView>
    </Screen>
  );
}

interface CorrectionFormProps {
  story: NewsDetail;
  intro: string;
  form: { submit: () => void; error: unknown; isSubmitting: boolean };
  submitLabel?: string;
  children: ReactNode;
}

export function CorrectionForm({ story, intro, form, submitLabel, children }: CorrectionFormProps) {
  return (
    <>
      <ScrollBody>
        <Text variant="headline" heading={2}>
          {story.headline}
        </Text>
        <Text variant="note" tone="supporting">
          {intro}
        </Text>
        {children}
      </ScrollBody>
      <Footer>
        <ErrorBanner error={form.error} onRetry={form.submit} />
        <Button label={submitLabel ?? t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
      </Footer>
    </>
  );
}
