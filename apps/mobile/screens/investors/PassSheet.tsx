import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  investorRoutes,
  PASS_REASONS,
  SMALLEST_GROUP,
  type PassReason,
} from '@investor-network/contract/investors';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SingleChoice } from '@/components/form/ChoiceGroup';
import { Point } from '@/components/Point';
import { Sheet } from '@/components/Sheet';
import { call } from '@/services/api';
import { refreshAfterStanding } from './queries';

interface PassSheetProps {
  projectId: string;
  isInterested: boolean;
  onClose: () => void;
}

export function PassSheet({ projectId: id, isInterested, onClose }: PassSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<PassReason>();
  const pass = useMutation({
    mutationFn: () => call(investorRoutes.pass, { params: { id }, body: { reason } }),
    onSuccess: () => refreshAfterStanding().then(onClose),
  });
  const footer = (
    <>
      <ErrorBanner error={pass.error} />
      <Button label={t('investors.pass.action')} busy={pass.isPending} onPress={() => pass.mutate()} />
    </>
  );
  return (
    <Sheet visible title={t('investors.pass.title')} onClose={onClose} footer={footer}>
      <Point icon="visibility-off">{t('investors.pass.effect', { count: SMALLEST_GROUP })}</Point>
      {isInterested && <Point icon="undo">{t('investors.pass.endsInterest')}</Point>}
      <SingleChoice
        label={t('investors.pass.why')}
        options={PASS_REASONS.map((value) => ({ value, label: t(`investors.pass.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
        onClear={() => setReason(undefined)}
      />
    </Sheet>
  );
}
