import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { DEAL_LIMITS, DEAL_TYPES, type Deal } from '@investor-network/contract/deals';
import { INDUSTRIES, REGIONS } from '@investor-network/contract/vocabulary';
import { IconButton } from '@/components/Button';
import { AmountField } from '@/components/form/AmountField';
import { SingleChoice } from '@/components/form/ChoiceGroup';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { Header } from '@/components/Header';
import { confirm } from '@/components/prompts';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { optionsOf } from '@/i18n/vocabulary';
import type { ScreenProps } from '@/navigation/routes';
import { haptics } from '@/services/haptics';
import { dealQuery } from './queries';
import { useDealForm, type DealDraft } from './use-deal-form';

function DealForm({ stored, onSent }: { stored?: Deal; onSent: (deal: Deal) => void }) {
  const { t } = useTranslation();
  const form = useDealForm(stored, (deal) => {
    haptics.success();
    if (deal.state === 'pending') toast.success(t('deals.form.sent'));
    onSent(deal);
  });
  const { draft, change } = form;

  const shown = <Name extends Exclude<keyof DealDraft, 'currency'>>(name: Name) => ({
    label: t(`deals.form.${name}`),
    value: draft[name],
    error: form.errorOf(name),
  });
  const askToDiscard = () =>
    confirm({
      title: t('deals.form.discardTitle'),
      message: t('deals.form.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      danger: true,
      onConfirm: () => form.discard(),
    });
  const header = (
    <Header
      title={t(stored ? 'deals.form.editTitle' : 'deals.submit')}
      actions={
        form.hasDraft && (
          <IconButton icon="delete-outline" label={t('deals.form.discard')} onPress={askToDiscard} />
        )
      }
    />
  );
  if (!form.isLoaded) return <Screen header={header}>{null}</Screen>;

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel={t('deals.form.send')}
      otherAction={
        form.isIncomplete && (
          <Text role="alert" variant="note" tone="danger" centered>
            {t('deals.form.incomplete')}
          </Text>
        )
      }
    >
      <Text variant="note" tone="supporting">
        {t(stored ? 'deals.form.editIntro' : 'deals.form.intro')}
      </Text>
      <SingleChoice
        {...shown('type')}
        options={DEAL_TYPES.map((value) => ({ value, label: t(`deals.types.${value}`) }))}
        hint={draft.type && t(`deals.form.typeHints.${draft.type}`)}
        onChange={(type) => change({ type })}
      />
      <Field {...shown('title')} limit={DEAL_LIMITS.title.max} onChangeText={(title) => change({ title })} />
      <Field
        {...shown('description')}
        multiline
        limit={DEAL_LIMITS.description.max}
        hint={t('deals.form.descriptionHint')}
        onChangeText={(description) => change({ description })}
      />
      <SingleChoice
        {...shown('industry')}
        options={optionsOf('industry', INDUSTRIES)}
        collapseAfter={7}
        onChange={(industry) => change({ industry })}
      />
      <SingleChoice
        {...shown('region')}
        options={optionsOf('region', REGIONS)}
        onChange={(region) => change({ region })}
      />
      <AmountField
        {...shown('askAmount')}
        currency={draft.currency}
        onChangeText={(askAmount) => change({ askAmount })}
        onChangeCurrency={(currency) => change({ currency })}
      />
    </FormScreen>
  );
}

export function NewDealScreen({ navigation }: ScreenProps<'NewDeal'>) {
  return <DealForm onSent={({ id }) => navigation.replace('Deal', { id })} />;
}

export function EditDealScreen({ route: { params }, navigation }: ScreenProps<'EditDeal'>) {
  const { t } = useTranslation();
  const query = useQuery(dealQuery(params.id));
  if (query.data)
    return (
      <DealForm key={params.id} stored={query.data} onSent={({ id }) => navigation.popTo('Deal', { id })} />
    );
  return (
    <Screen header={<Header title={t('deals.form.editTitle')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
