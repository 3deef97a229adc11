import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DEAL_LIMITS, DEAL_TYPES, type Deal } from '@investor-network/contract/deals';
import { INDUSTRIES, REGIONS } from '@investor-network/contract/vocabulary';
import { IconButton } from '@/components/Button';
import { AmountField } from '@/components/form/AmountField';
import { SingleChoice } from '@/components/form/ChoiceGroup';
import { ConflictSheet } from '@/components/form/ConflictSheet';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { RestoredNotice } from '@/components/form/RestoredNotice';
import { Header } from '@/components/Header';
import { confirm } from '@/components/prompts';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { labelOf, optionsOf } from '@/i18n/vocabulary';
import type { ScreenProps } from '@/navigation/routes';
import { haptics } from '@/services/haptics';
import { dealQuery } from './queries';
import { useDealEdit, useDealForm, useNewDeal, type DealDraft, type KeptDeal } from './use-deal-form';

interface DealFormProps {
  kept: KeptDeal;
  isEdit?: boolean;
  /** Says what unsent writing has come back. */
  notice: (discard: () => void) => ReactNode;
  conflicts?: ReactNode;
  onSent: (deal: Deal) => void;
}

function DealForm({ kept, isEdit, notice, conflicts, onSent }: DealFormProps) {
  const { t } = useTranslation();
  const form = useDealForm(kept, (deal) => {
    haptics.success();
    if (deal.state === 'pending') toast.success(t('deals.form.sent'));
    onSent(deal);
  });
  const { draft, change } = kept;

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
      title={t(isEdit ? 'deals.form.editTitle' : 'deals.submit')}
      actions={
        kept.hasDraft && (
          <IconButton icon="delete-outline" label={t('deals.form.discard')} onPress={askToDiscard} />
        )
      }
    />
  );
  if (!kept.isLoaded) return <Screen header={header}>{null}</Screen>;

  return (
    <FormScreen
      form={form}
      header={
        <>
          {header}
          {conflicts}
        </>
      }
      submitLabel={t('deals.form.send')}
      otherAction={
        form.isIncomplete && (
          <Text role="alert" variant="note" tone="danger" centered>
            {t('deals.form.incomplete')}
          </Text>
        )
      }
    >
      {notice(askToDiscard)}
      <Text variant="note" tone="supporting">
        {t(isEdit ? 'deals.form.editIntro' : 'deals.form.intro')}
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
  const kept = useNewDeal();
  return (
    <DealForm
      kept={kept}
      notice={(discard) => kept.isRestored && <RestoredNotice onDiscard={discard} />}
      onSent={({ id }) => navigation.replace('Deal', { id })}
    />
  );
}

function DealEdit({ deal, onSent }: { deal: Deal; onSent: (deal: Deal) => void }) {
  const { t } = useTranslation();
  const edit = useDealEdit(deal);
  const nameOf = (name: keyof DealDraft) => t(`deals.form.${name}`);
  const wordsOf = ({ type, industry, region, ...typed }: DealDraft) => ({
    ...typed,
    type: type ? t(`deals.types.${type}`) : '',
    industry: industry ? labelOf('industry', industry) : '',
    region: region ? labelOf('region', region) : '',
  });
  const conflicts = edit.conflicts.map((name) => ({
    name,
    label: nameOf(name),
    ours: wordsOf(edit.draft)[name],
    theirs: wordsOf(edit.stored)[name],
  }));
  return (
    <DealForm
      isEdit
      kept={edit}
      notice={(discard) =>
        edit.isRestored && <RestoredNotice fields={edit.changed.map(nameOf)} onDiscard={discard} />
      }
      conflicts={<ConflictSheet conflicts={conflicts} onResolve={edit.resolve} />}
      onSent={onSent}
    />
  );
}

export function EditDealScreen({ route: { params }, navigation }: ScreenProps<'EditDeal'>) {
  const { t } = useTranslation();
  const query = useQuery(dealQuery(params.id));
  if (query.data)
    return (
      <DealEdit key={params.id} deal={query.data} onSent={({ id }) => navigation.popTo('Deal', { id })} />
    );
  return (
    <Screen header={<Header title={t('deals.form.editTitle')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
