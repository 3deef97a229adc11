import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListingReport, NextStep } from '@investor-network/contract/listing-report';
import { LISTING_DAYS } from '@investor-network/contract/projects';
import { sizes } from '@investor-network/design-tokens';
import { ActionPair } from '@/components/ActionPair';
import { IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { openMenu } from '@/components/prompts';
import { Footer, Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRefreshOnReturn } from '@/hooks/use-refresh-on-return';
import { openPath } from '@/navigation/open';
import type { ScreenProps } from '@/navigation/routes';
import { ProjectSuggestions } from '@/screens/matches/ProjectSuggestions';
import type { Part } from '@/screens/projects/editor/missing-parts';
import { ListAgainSheet } from '@/screens/projects/ListAgainSheet';
import { projectQuery } from '@/screens/projects/queries';
import { shareProject } from '@/screens/projects/share-project';
import { formatDay } from '@/services/dates';
import { refreshReport, reportQuery } from '../queries';
import { Funnel, Passes } from './Figures';
import { People } from './People';

/** Views and saves send no event, since its timing could name someone. So an open report asks again. */
const POLL_MS = 30_000;

export function ReportScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'ListingReport'>) {
  const { t } = useTranslation();
  const query = useQuery({ ...reportQuery(id), refetchInterval: useIsFocused() && POLL_MS });
  useRefreshOnReturn(() => refreshReport(id));
  const openMore = () =>
    openMenu({
      title: query.data?.title ?? t('investors.report.title'),
      items: [
        { label: t('investors.report.view'), icon: 'visibility', onPress: () => openPath(`/projects/${id}`) },
        { label: t('common.edit'), icon: 'edit', onPress: () => openPath(`/projects/${id}/edit`) },
      ],
    });
  const more = query.data && (
    <IconButton icon="more-horiz" label={t('investors.report.more')} onPress={openMore} />
  );
  return (
    <Screen header={<Header title={t('investors.report.title')} actions={more} />}>
      <QueryView query={query}>{(report) => <Report id={id} report={report} />}</QueryView>
    </Screen>
  );
}

function Report({ id, report }: { id: string; report: ListingReport }) {
  const { t } = useTranslation();
  const detail = useQuery(projectQuery(id)).data;
  const project = detail?.isOwn ? detail : undefined;
  const [isPaying, setIsPaying] = useState(false);
  const { period, nextStep, passes } = report;

  const edit = (part: Part) => () => openPath(`/projects/${id}/edit?part=${part}`);
  const postUpdate = () => openPath(`/posts/new?projectId=${id}`);
  const share = () => project && shareProject(project);
  const relist = () => setIsPaying(true);
  const actions: Partial<Record<NextStep['step'], () => unknown>> = {
    'lower-ticket': edit('round'),
    'add-one-liner': edit('intro'),
    'add-deck': edit('deck'),
    'post-update': postUpdate,
    'consider-relisting': relist,
    share,
  };

  return (
    <>
      <ScrollBody>
        <View>
          <View style={[layout.wrap, styles.heading]}>
            <Text variant="figure" heading={2}>
              {period.isLive
                ? t('investors.report.day', { day: period.day, days: LISTING_DAYS })
                : t('investors.report.ended', { day: formatDay(period.endsAt) })}
            </Text>
            <Text variant="note" tone="gold">
              {t(`investors.report.funding.${period.funding}`)}
            </Text>
          </View>
          <Text variant="note" tone="faint" numberOfLines={1}>
            {report.title}
          </Text>
        </View>
        <Funnel report={report} />
        {nextStep && <Advice nextStep={nextStep} onPress={actions[nextStep.step]} />}
        <People projectId={id} report={report} />
        {passes && <Passes passes={passes} />}
        {period.isLive && <ProjectSuggestions projectId={id} />}
      </ScrollBody>
      {period.isLive && (
        <Footer>
          <ActionPair
            other={{ label: t('common.share'), onPress: share }}
            main={{ label: t('investors.report.postUpdate'), onPress: postUpdate }}
          />
        </Footer>
      )}
      {!period.isLive && project?.state === 'expired' && (
        <Footer>
          <ActionPair main={{ label: t('investors.report.relist'), onPress: relist }} />
        </Footer>
      )}
      {isPaying && project && <ListAgainSheet project={project} onClose={() => setIsPaying(false)} />}
    </>
  );
}

function Advice({ nextStep: { step, count }, onPress }: { nextStep: NextStep; onPress?: () => unknown }) {
  const { t } = useTranslation();
  const style = [layout.panel, layout.row, layout.stack, styles.advice];
  const words = (
    <>
      <Icon name="lightbulb-outline" size="medium" tone="gold" />
      <Text variant="note" style={layout.fill}>
        {t(`investors.report.next.${step}`, { count })}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{words}</View>;
  return (
    <Touchable onPress={() => void onPress()} style={style}>
      {words}
      <Icon name="chevron-right" size="medium" tone="faint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  advice: { minHeight: sizes.control },
});
