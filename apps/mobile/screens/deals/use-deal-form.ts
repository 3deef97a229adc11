import type { UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { dealFormSchema, dealRoutes, type Deal, type DealForm } from '@investor-network/contract/deals';
import { parseAmount } from '@investor-network/contract/money';
import { useEditDraft } from '@/hooks/use-edit-draft';
import { useSendableDraft } from '@/hooks/use-sendable-draft';
import { call } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { homeCurrency } from '@/services/home-currency';
import { rereadDeal, showChangedDeal } from './queries';

/** The form's fields. Choices start unmade, and the amount stays as it was typed. */
export type DealDraft = Partial<Pick<DealForm, 'type' | 'industry' | 'region'>> &
  Record<'title' | 'description' | 'askAmount' | 'currency', string>;

const FIELD_NAMES = dealFormSchema.keyof().options;

function draftOf(deal: Deal | undefined): DealDraft {
  if (!deal) return { title: '', description: '', askAmount: '', currency: homeCurrency() };
  return { ...dealFormSchema.parse(deal), askAmount: deal.askAmount?.toLocaleString('en') ?? '' };
}

function check(draft: DealDraft) {
  const { amount, problem } = parseAmount(draft.askAmount, draft.currency);
  const { data, error } = dealFormSchema.safeParse({ ...draft, askAmount: amount });
  const errorOf = (name: keyof DealDraft) =>
    name === 'askAmount' ? problem : error?.issues.find(({ path }) => path[0] === name)?.message;
  return { fields: problem ? undefined : data, errorOf };
}

/** Throws for a draft that `submit` would not send, as when a merge brought in another currency. */
function fieldsOf(draft: DealDraft): DealForm {
  const { fields } = check(draft);
  if (fields) return fields;
  throw new ApiError({ statusCode: 400, code: 'invalid_input', message: t('deals.form.incomplete') });
}

/** A new deal, kept on the device until it is sent. */
export function useNewDeal() {
  const [blank] = useState(() => draftOf(undefined));
  const isEmpty = (draft: DealDraft) => FIELD_NAMES.every((name) => draft[name] === blank[name]);
  const kept = useSendableDraft<DealDraft, Deal>({
    name: 'deal',
    blank,
    isEmpty,
    deliver: ({ clientId, ...typed }) =>
      call(dealRoutes.submit, { body: { ...fieldsOf(typed), clientId } }).then(showChangedDeal),
  });
  return { ...kept, hasDraft: !isEmpty(kept.draft) };
}

/** Changes to a deal, kept on the device until they are sent, and merged by field with another device's. */
export function useDealEdit(deal: Deal) {
  const stored = draftOf(deal);
  const edit = useEditDraft<DealDraft, Deal>({
    name: `deal ${deal.id}`,
    stored,
    reread: async () => draftOf(await rereadDeal(deal.id)),
    deliver: (typed) =>
      call(dealRoutes.edit, { params: { id: deal.id }, body: fieldsOf(typed) }).then(showChangedDeal),
  });
  return { ...edit, stored, hasDraft: edit.changed.length > 0 };
}

export interface KeptDeal {
  isLoaded: boolean;
  draft: DealDraft;
  hasDraft: boolean;
  change: (fields: Partial<DealDraft>) => void;
  clear: () => void;
  sending: Pick<UseMutationResult<Deal, Error, Partial<DealDraft>>, 'mutate' | 'error' | 'isPending'>;
}

/** Checks a draft when it is sent, and from then on as it is typed. */
export function useDealForm({ draft, clear, sending }: KeptDeal, onSent: (deal: Deal) => void) {
  const [isChecked, setIsChecked] = useState(false);
  const { fields, errorOf } = check(draft);
  return {
    isIncomplete: isChecked && !fields,
    errorOf: (name: keyof DealDraft) => (isChecked ? errorOf(name) : undefined),
    error: sending.error,
    isSubmitting: sending.isPending,
    submit() {
      setIsChecked(!fields);
      if (fields && !sending.isPending) sending.mutate({}, { onSuccess: onSent });
    },
    discard() {
      setIsChecked(false);
      clear();
    },
  };
}
