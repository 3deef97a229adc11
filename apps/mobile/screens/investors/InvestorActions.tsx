import { useQuery } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@investor-network/design-tokens';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { isLargeText, layout } from '@/components/layout';
import { toast } from '@/components/toast';
import { InterestSheet, useWithdrawInterest, type InterestingProject } from './InterestSheet';
import { useUndoPass } from './PassedScreen';
import { PassSheet } from './PassSheet';
import { standingQuery } from './queries';

interface InvestorActionsProps {
  project: InterestingProject;
  contact: Pick<ComponentProps<typeof Button>, 'label' | 'busy' | 'onPress'>;
}

/** The footer of another member's live listing. */
export function InvestorActions({ project, contact }: InvestorActionsProps) {
  const { t } = useTranslation();
  const { data: standing } = useQuery(standingQuery(project.id));
  const [sheet, setSheet] = useState<'interest' | 'pass'>();
  const undoPass = useUndoPass();
  const interest = standing?.interest ?? null;
  const close = () => setSheet(undefined);
  const other = !isLargeText && styles.other;

  if (standing?.pass) {
    const undo = { label: t('investors.pass.undo'), onPress: () => undoPass.mutate(project.id) };
    return (
      <Banner inset icon="visibility-off" tone="accent" message={t('investors.pass.passed')} action={undo} />
    );
  }
  return (
    <View style={isLargeText ? layout.tight : layout.row}>
      <Button
        kind="outline"
        label={t('investors.pass.action')}
        onPress={() => setSheet('pass')}
        style={other}
      />
      <Button kind="outline" {...contact} style={other} />
      <Button
        kind={interest ? 'outline' : 'primary'}
        icon={interest ? 'check' : undefined}
        label={t(interest ? 'investors.interest.shown' : 'investors.interest.show')}
        onPress={() => setSheet('interest')}
        style={!isLargeText && styles.main}
      />
      {sheet === 'interest' && <InterestSheet project={project} interest={interest} onClose={close} />}
      {sheet === 'pass' && (
        <PassSheet projectId={project.id} isInterested={interest !== null} onClose={close} />
      )}
    </View>
  );
}

/** On an ended listing, an interest can still be withdrawn. */
export function StandingInterest({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const interest = useQuery(standingQuery(projectId)).data?.interest;
  const withdraw = useWithdrawInterest(projectId);
  const onPress = () => withdraw.mutate(undefined, { onError: toast.error });
  const action = { label: t('investors.interest.withdrawShort'), onPress };
  return (
    interest && (
      <Banner inset icon="check" tone="accent" message={t('investors.interest.stands')} action={action} />
    )
  );
}

const styles = StyleSheet.create({
  other: { flexGrow: 1, paddingHorizontal: space.md },
  main: { flexGrow: 3, flexShrink: 1, paddingHorizontal: space.md },
});
