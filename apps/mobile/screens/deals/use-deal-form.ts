import { useCallback, useState } from 'react';
import { dealFormSchema, type Deal, type DealForm } from '@investor-network/contract/deals';
import { parseAmount } from '@investor-network/contract/money';
import { useSendableDraft } from '@/hooks/use-sendable-draft';
import { api } from '@/services/api';
import { homeCurrency } from '@/services/home-currency';
import { showChangedDeal } from './queries';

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

/** A new deal, or an edit of `stored`, kept on the device until it is sent. */
export function useDealForm(stored: Deal | undefined, onSent: (deal: Deal) => void) {
  const [blank] = useState(() => draftOf(stored));
  const [isChecked, setIsChecked] = useState(false);
  const isEmpty = useCallback(
    (draft: DealDraft) => FIELD_NAMES.every((name) => draft[name] === blank[name]),
    [blank],
  );
  const { isLoaded, draft, change, clear, sending } = useSendableDraft<DealDraft, Deal>({
    name: stored ? `deal ${stored.id}` : 'deal',
    blank,
    isEmpty,
    async deliver({ clientId, ...typed }) {
      const { fields } = check(typed);
      const deal = await (stored
        ? api.put<Deal>(`/deals/${stored.id}`, fields)
        : api.post<Deal>('/deals', { ...fields, clientId }));
      showChangedDeal(deal);
      return deal;
    },
  });
  const { fields, errorOf } = check(draft);

  return {
    isLoaded,
    draft,
    change,
    hasDraft: !isEmpty(draft),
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
