import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { Call } from '@investor-network/contract/calls';
import { space } from '@investor-network/design-tokens';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { joinCall } from '@/services/calls/call-manager';
import { formatTime } from '@/services/dates';
import { formatDuration } from './duration';

function detailOf({ ownState, outcome, answeredAt, endedAt }: Call) {
  if (!outcome || !endedAt) return t('calls.underWay');
  if (ownState === 'declined') return t('calls.outcome.declined');
  return answeredAt ? formatDuration(answeredAt, endedAt) : t(`calls.outcome.${outcome}`);
}

/** A call among a room's messages. */
export function CallRow({ call }: { call: Call }) {
  const { roomId, isVideo, ownState, startedAt, endedAt } = call;
  const isMissed = endedAt !== null && (ownState === 'missed' || ownState === 'busy');
  const parts = isMissed
    ? [t(isVideo ? 'calls.log.missedVideo' : 'calls.log.missedVoice')]
    : [t(isVideo ? 'calls.video' : 'calls.voice'), detailOf(call)];
  const tone = isMissed ? 'danger' : 'faint';
  return (
    <View style={[layout.row, styles.row]}>
      <Icon name={isMissed ? 'phone-missed' : isVideo ? 'videocam' : 'call'} size="small" tone={tone} />
      <Text variant="caption" tone={tone} style={layout.shrink}>
        {[...parts, formatTime(startedAt)].join(' · ')}
      </Text>
      {!endedAt && ownState !== 'joined' && (
        <Button
          compact
          kind="outline"
          label={t('calls.join')}
          onPress={() => joinCall({ roomId, isVideo })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
