import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import {
  investorRoutes,
  newInterestSchema,
  NOTE_LENGTH,
  type Interest,
} from '@investor-network/contract/investors';
import { parseAmount } from '@investor-network/contract/money';
import { shortlistRoutes } from '@investor-network/contract/shortlist';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { AmountField } from '@/components/form/AmountField';
import { Field } from '@/components/form/Field';
import { RestoredNotice } from '@/components/form/RestoredNotice';
import { Point } from '@/components/Point';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast';
import { useSendableDraft } from '@/hooks/use-sendable-draft';
import { call } from '@/services/api';
import { haptics } from '@/services/haptics';
import { refreshAfterStanding } from './queries';
import { typedAmount } from './typed-amount';

export interface InterestingProject {
  id: string;
  currency: string;
  owner: { displayName: string };
}

export const useWithdrawInterest = (id: string) =>
  useMutation({
    mutationFn: () => call(investorRoutes.withdrawInterest, { params: { id } }),
    async onSuccess() {
      await refreshAfterStanding();
      toast.info(t('investors.interest.withdrawn'));
    },
  });

interface InterestSheetProps {
  project: InterestingProject;
  interest: Interest | null;
  onClose: () => void;
}

/** Shows, changes or withdraws interest. What is typed stays on the device until it is sent. */
export function InterestSheet({ project: { id, currency, owner }, interest, onClose }: InterestSheetProps) {
  const name = owner.displayName;
  const [wasTried, setWasTried] = useState(false);
  const withdraw = useWithdrawInterest(id);
  // An amount given in another currency is not carried over as a bare figure.
  const blank = {
    note: interest?.note ?? '',
    amount: interest?.currency === currency ? typedAmount(interest.amount) : '',
  };
  const { draft, change, clear, isRestored, sending } = useSendableDraft({
    name: `interest ${id}`,
    blank,
    isEmpty: ({ note, amount }) => note === blank.note && amount === blank.amount,
    async deliver({ note, amount }) {
      if (!interest) await call(shortlistRoutes.change, { params: { projectId: id }, body: {} });
      const body = { note, amount: parseAmount(amount, currency).amount };
      await call(investorRoutes.showInterest, { params: { id }, body });
      await refreshAfterStanding();
    },
  });

  const { problem } = parseAmount(draft.amount, currency);
  const noteProblem = newInterestSchema.safeParse({ note: draft.note }).error?.issues[0]?.message;
  function send() {
    setWasTried(true);
    if (problem || noteProblem) return;
    const onSuccess = () => {
      haptics.success();
      onClose();
      if (!interest) toast.success(t('investors.interest.sent', { name }));
    };
    sending.mutate({}, { onSuccess });
  }

  const footer = (
    <>
      <ErrorBanner error={sending.error ?? withdraw.error} />
      <Button
        label={t(interest ? 'common.save' : 'investors.interest.send')}
        busy={sending.isPending}
        onPress={send}
      />
      {interest && (
        <Button
          kind="outline"
          label={t('investors.interest.withdraw')}
          busy={withdraw.isPending}
          onPress={() => withdraw.mutate(undefined, { onSuccess: onClose })}
        />
      )}
    </>
  );

  return (
    <Sheet
      visible
      title={interest ? t('investors.interest.shown') : t('investors.interest.title', { name })}
      onClose={onClose}
      footer={footer}
    >
      {isRestored && <RestoredNotice onDiscard={clear} />}
      <Point icon="badge">{t('investors.interest.naming', { name })}</Point>
      {!interest && <Point icon="bookmark-border">{t('investors.interest.shortlisted')}</Point>}
      <Field
        multiline
        label={t('investors.interest.note')}
        limit={NOTE_LENGTH.interest}
        value={draft.note}
        onChangeText={(note) => change({ note })}
        error={noteProblem}
      />
      <AmountField
        label={t('investors.interest.amount', { currency })}
        currency={currency}
        value={draft.amount}
        onChangeText={(amount) => change({ amount })}
        error={wasTried ? problem : undefined}
      />
    </Sheet>
  );
}
