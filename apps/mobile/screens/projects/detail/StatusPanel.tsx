import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PeriodFigures } from '@investor-network/contract/listing-figures';
import { CLOSE_REASONS } from '@investor-network/contract/project-card';
import type { OwnProject } from '@investor-network/contract/projects';
import { layout } from '@/components/layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatDayAndTime } from '@/services/dates';
import { statusOf } from '../status';

function notesOn(project: OwnProject): (string | false | undefined)[] {
  const end = project.expiresAt ? formatDayAndTime(project.expiresAt) : '';
  const closeReason = CLOSE_REASONS.find((reason) => reason === project.endReason);
  return {
    draft: [t('projects.status.draftNote')],
    pending: [t('projects.status.pendingNote')],
    active: [t('projects.status.ends', { end })],
    expired: [
      t('projects.status.ended', { end }),
      project.endReason === 'refunded' && t('projects.status.refunded'),
      closeReason &&
        t('projects.status.closed', { reason: t(`projects.detail.closeReasons.${closeReason}`) }),
    ],
    removed: [t('projects.status.removedNote', { reason: project.removalReason ?? '' })],
  }[statusOf(project).name];
}

export function StatusPanel({ project }: { project: OwnProject }) {
  const { name, label } = statusOf(project);
  const period = name === 'active' || name === 'expired' ? project.figures : null;
  return (
    <View style={layout.panel}>
      <View style={[layout.wrap, styles.head]}>
        <Text variant="control" tone={name === 'removed' ? 'danger' : 'main'}>
          {label}
        </Text>
        {period && (
          <Text variant="label" tone="gold">
            {t(`projects.status.${period.funding}`)}
          </Text>
        )}
      </View>
      {period && name === 'active' && <TimeUsed period={period} />}
      {notesOn(project).map(
        (note) =>
          note && (
            <Text key={note} variant="caption" tone="supporting">
              {note}
            </Text>
          ),
      )}
    </View>
  );
}

function TimeUsed({ period }: { period: PeriodFigures }) {
  const [now] = useState(Date.now);
  const start = Date.parse(period.startedAt);
  return (
    <ProgressBar
      label={t('projects.status.progress')}
      share={(now - start) / (Date.parse(period.endsAt) - start)}
    />
  );
}

const styles = StyleSheet.create({ head: { justifyContent: 'space-between' } });
