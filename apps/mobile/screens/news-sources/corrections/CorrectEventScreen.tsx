import { t } from 'i18next';
import { Controller, useWatch } from 'react-hook-form';
import { ROUNDS } from '@investor-network/contract/events';
import { newsRoutes, type NewsDetail } from '@investor-network/contract/news';
import { AmountField } from '@/components/form/AmountField';
import { FormField, FormSingleChoice } from '@/components/form/controls';
import { optionsOf } from '@/i18n/vocabulary';
import type { ScreenProps } from '@/navigation/routes';
import { showCorrected } from '@/screens/news/use-story';
import { call } from '@/services/api';
import { useSavingForm } from '../use-saving-form';
import { CorrectionForm, CorrectionScreen } from './CorrectionForm';
import { EVENT_TYPES, eventFormSchema, fieldsOf } from './event-form';

const NAMES = { funding: ['company'], acquisition: ['buyer', 'target'], none: [] } as const;

function EventForm({ story }: { story: NewsDetail }) {
  const form = useSavingForm({
    schema: eventFormSchema,
    defaultValues: fieldsOf(story.event),
    async save(body) {
      showCorrected(await call(newsRoutes.correctEvent, { params: { id: story.id }, body }));
      return t(body.event ? 'newsSources.event.corrected' : 'newsSources.event.removed');
    },
  });
  const { control } = form;
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  return (
    <CorrectionForm story={story} intro={t('newsSources.event.intro')} form={form}>
      <FormSingleChoice
        control={control}
        name="type"
        label={t('newsSources.event.type')}
        options={EVENT_TYPES.map((value) => ({ value, label: t(`newsSources.event.${value}`) }))}
      />
      {NAMES[type].map((name) => (
        <FormField key={name} control={control} name={name} label={t(`newsSources.event.${name}`)} />
      ))}
      {type !== 'none' && (
        <Controller
          control={control}
          name="amount"
          render={({ field, fieldState }) => (
            <AmountField
              label={t('newsSources.event.amount')}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
              currency={currency}
              onChangeCurrency={(code) => form.form.setValue('currency', code, { shouldDirty: true })}
            />
          )}
        />
      )}
      {type === 'funding' && (
        <FormSingleChoice
          optional
          control={control}
          name="round"
          label={t('newsSources.event.round')}
          options={optionsOf('round', ROUNDS)}
          collapseAfter={6}
        />
      )}
    </CorrectionForm>
  );
}

export function CorrectEventScreen({ route }: ScreenProps<'CorrectEvent'>) {
  return <CorrectionScreen id={route.params.id} title={t('newsSources.event.correct')} Form={EventForm} />;
}
