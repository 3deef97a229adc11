import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { investorRoutes, type PassedProject } from '@investor-network/contract/investors';
import { sizes } from '@investor-network/design-tokens';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { openPath } from '@/navigation/open';
import { call } from '@/services/api';
import { formatDay } from '@/services/dates';
import { PASSES_KEY, refreshAfterStanding } from './queries';

export const useUndoPass = () =>
  useMutation({
    mutationFn: (id: string) => call(investorRoutes.undoPass, { params: { id } }),
    onSuccess: refreshAfterStanding,
    onError: toast.error,
  });

function PassedRow({ project: { id, title, reason, passedAt } }: { project: PassedProject }) {
  const { t } = useTranslation();
  const undo = useUndoPass();
  return (
    <View role="article" style={[layout.listRow, layout.row]}>
      <Touchable role="link" onPress={() => openPath(`/projects/${id}`)} style={[layout.fill, styles.link]}>
        <Text variant="name">{title}</Text>
        <Text variant="caption" tone="faint">
          {[formatDay(passedAt), reason && t(`investors.pass.reasons.${reason}`)].filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <Button
        compact
        kind="outline"
        label={t('investors.pass.undo')}
        aria-label={t('investors.pass.undoNamed', { title })}
        busy={undo.isPending && undo.variables === id}
        onPress={() => undo.mutate(id)}
      />
    </View>
  );
}

export function PassedScreen() {
  const { t } = useTranslation();
  const list = usePagedRoute(investorRoutes.passes, { queryKey: PASSES_KEY });
  return (
    <Screen header={<Header title={t('investors.pass.list')} />}>
      <PagedList
        list={list}
        skeleton="person"
        keyOf={({ id }) => id}
        renderItem={(project) => <PassedRow project={project} />}
        empty={
          <EmptyState
            icon="visibility-off"
            title={t('investors.pass.none')}
            message={t('investors.pass.noneHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { minHeight: sizes.target, justifyContent: 'center' } });
