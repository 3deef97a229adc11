import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CLOSE_REASONS, type CloseReason } from '@investor-network/contract/project-card';
import { projectRoutes } from '@investor-network/contract/projects';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SingleChoice } from '@/components/form/ChoiceGroup';
import { closeSheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { call } from '@/services/api';
import { showChanged } from '../queries';

export function CloseEarly({ id }: { id: string }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<CloseReason>();
  const close = useMutation({
    mutationFn: () => call(projectRoutes.close, { params: { id }, body: { reason } }),
    onSuccess(project) {
      showChanged(project);
      closeSheet();
    },
  });
  return (
    <SheetBody
      footer={
        <>
          <ErrorBanner error={close.error} />
          <Button
            kind="danger"
            label={t('projects.detail.closeConfirm')}
            busy={close.isPending}
            onPress={() => close.mutate()}
          />
          <Button kind="outline" label={t('common.cancel')} onPress={closeSheet} />
        </>
      }
    >
      <Text tone="supporting">{t('projects.detail.closeMessage')}</Text>
      <SingleChoice
        label={t('projects.detail.closeWhy')}
        options={CLOSE_REASONS.map((value) => ({ value, label: t(`projects.detail.closeReasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
    </SheetBody>
  );
}
