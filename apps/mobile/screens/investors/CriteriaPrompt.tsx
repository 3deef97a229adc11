import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { investorRoutes } from '@investor-network/contract/investors';
import { space } from '@investor-network/design-tokens';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Point } from '@/components/Point';
import { toast } from '@/components/toast';
import { useMe } from '@/context/me';
import { openPath } from '@/navigation/open';
import { call } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { criteriaQuery } from './queries';

/** Asks an investor once for stages and a cheque. Skipping stores an empty answer, so no device asks again. */
export function CriteriaPrompt() {
  const { t } = useTranslation();
  const isInvestor = useMe().role === 'investor';
  const { data } = useQuery({ ...criteriaQuery, enabled: isInvestor });
  const skip = useMutation({
    async mutationFn() {
      const { criteria } = await call(investorRoutes.criteria);
      return criteria ?? call(investorRoutes.saveCriteria, { body: {} });
    },
    onSuccess: (criteria) => queryClient.setQueryData(criteriaQuery.queryKey, { criteria }),
    onError: toast.error,
  });
  if (!isInvestor || data?.criteria !== null) return null;
  return (
    <View style={[layout.panel, styles.prompt]}>
      <Point icon="tune" tone="gold">
        {t('investors.criteria.prompt')}
      </Point>
      <View style={[layout.wrap, styles.actions]}>
        <Button
          compact
          kind="quiet"
          label={t('investors.criteria.skip')}
          busy={skip.isPending}
          onPress={() => skip.mutate()}
        />
        <Button compact label={t('investors.criteria.add')} onPress={() => openPath('/settings/investing')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { marginHorizontal: space.gutter, marginTop: space.md },
  actions: { justifyContent: 'flex-end' },
});
