import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PASS_REASONS } from '@investor-network/contract/investors';
import { REPORT_STEPS, type ListingReport } from '@investor-network/contract/listing-report';
import { SingleChoice } from '@/components/form/ChoiceGroup';
import { layout } from '@/components/layout';
import { SectionLabel, Text } from '@/components/Text';
import { Bars } from './Bars';

/** The steps from fit to interest. All periods come first, so that a re-list does not look like a loss. */
export function Funnel({ report }: { report: ListingReport }) {
  const { t } = useTranslation();
  const [span, setSpan] = useState<'allPeriods' | 'thisPeriod'>('allPeriods');
  const { period, fit, similarOpened } = report;
  const { investors, others, publicVisits } = report[span];
  const isOnePeriod = period.number === 1 || span === 'thisPeriod';

  const otherSteps = REPORT_STEPS.filter((step) => others[step] > 0).map((step) =>
    t(`investors.report.otherSteps.${step}`, { count: others[step] }),
  );
  const remarks = [
    isOnePeriod &&
      similarOpened !== null &&
      t('investors.report.similar', { count: similarOpened, day: period.day }),
    publicVisits > 0 && t('investors.report.visits', { count: publicVisits }),
    otherSteps.length > 0 && t('investors.report.others', { steps: otherSteps.join(', ') }),
  ].filter(Boolean);

  return (
    <View style={layout.stack}>
      {period.number > 1 && (
        <SingleChoice
          hideLabel
          label={t('investors.report.span.label')}
          options={[
            { value: 'allPeriods', label: t('investors.report.span.allPeriods') },
            {
              value: 'thisPeriod',
              label: t(`investors.report.span.${period.isLive ? 'thisPeriod' : 'lastPeriod'}`),
            },
          ]}
          value={span}
          onChange={setSpan}
        />
      )}
      <SectionLabel>{t('investors.report.investors')}</SectionLabel>
      <Bars
        bars={[
          { label: t('investors.report.fit'), count: fit },
          ...REPORT_STEPS.map((step) => ({
            label: t(`investors.report.steps.${step}`),
            count: investors[step],
          })),
        ]}
      />
      {remarks.length > 0 && (
        <Text variant="caption" tone="faint">
          {remarks.join(' ')}
        </Text>
      )}
    </View>
  );
}

export function Passes({ passes }: { passes: NonNullable<ListingReport['passes']> }) {
  const { t } = useTranslation();
  const bars = PASS_REASONS.filter((reason) => passes[reason] > 0)
    .map((reason) => ({ label: t(`investors.pass.reasons.${reason}`), count: passes[reason] }))
    .sort((a, b) => b.count - a.count);
  const total = bars.reduce((sum, { count }) => sum + count, 0);
  return (
    <View style={layout.stack}>
      <SectionLabel>{t('investors.report.passes', { count: total })}</SectionLabel>
      <Bars bars={bars} whole={total} />
    </View>
  );
}
