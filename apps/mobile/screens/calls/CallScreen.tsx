import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@investor-network/design-tokens';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import type { CallSession, CallView } from '@/services/calls/call-session';
import { titleOf } from '@/services/calls/requests';
import { currentSession, joinCall } from '@/services/calls/call-manager';
import { useStore } from '@/services/store';
import { CallFailure, CameraProblem } from './CallProblems';
import { formatDuration } from './duration';
import { ParticipantGrid } from './ParticipantGrid';
import { RoundButton } from './RoundButton';

function Elapsed({ since }: { since: number }) {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return formatDuration(since, now);
}

function StatusLine({ view: { call, peers, connectedAt } }: { view: CallView }) {
  const { t } = useTranslation();
  const isAlone = call && peers.length === 0;
  const status = !isAlone ? 'joining' : call.answeredAt ? 'waiting' : 'ringing';
  return (
    <View style={[layout.row, styles.status]}>
      <Text variant="label" style={layout.fill}>
        {connectedAt && !isAlone ? <Elapsed since={connectedAt} /> : t(`calls.status.${status}`)}
      </Text>
      <Icon name="lock-outline" size="small" tone="faint" />
      <Text variant="caption" tone="faint" style={layout.shrink} maxFontSizeMultiplier={1.4}>
        {t('calls.encrypted')}
      </Text>
    </View>
  );
}

function Controls({ session, view }: { session: CallSession; view: CallView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isMuted, isSpeakerOn, camera } = view;
  const hangUp = () => {
    navigation.goBack();
    session.hangUp();
  };
  return (
    <View style={styles.controls}>
      <RoundButton
        icon={isMuted ? 'mic-off' : 'mic'}
        label={t('calls.mute')}
        isOn={isMuted}
        onPress={() => session.setMuted(!isMuted)}
      />
      <RoundButton
        icon={camera ? 'videocam' : 'videocam-off'}
        label={t('calls.camera')}
        isOn={camera !== null}
        onPress={() => session.setCamera(!camera)}
      />
      <RoundButton
        icon="volume-up"
        label={t('calls.speaker')}
        isOn={isSpeakerOn}
        onPress={() => session.setSpeaker(!isSpeakerOn)}
      />
      <RoundButton icon="call-end" fill="danger" label={t('calls.hangUp')} onPress={hangUp} />
    </View>
  );
}

function SessionScreen({ session }: { session: CallSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = useStore(session.view);
  const { phase, call, problem } = view;
  const header = <Header title={call ? titleOf(call) : t('calls.title')} />;

  if (phase === 'failed') {
    return (
      <Screen header={header} scroll>
        <CallFailure problem={problem} onRetry={() => joinCall(session.intent)} />
      </Screen>
    );
  }
  if (phase === 'ended') {
    return (
      <Screen header={header} scroll>
        <EmptyState icon="call-end" title={t(`calls.outcome.${call?.outcome ?? 'completed'}`)}>
          <Button compact kind="outline" label={t('common.close')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<Controls session={session} view={view} />}>
      <CameraProblem problem={problem} />
      <StatusLine view={view} />
      <ParticipantGrid view={view} />
    </Screen>
  );
}

export function CallScreen() {
  const { t } = useTranslation();
  const session = useStore(currentSession);
  if (session) return <SessionScreen session={session} />;
  return (
    <Screen header={<Header title={t('calls.title')} />} scroll>
      <EmptyState icon="call" title={t('calls.none')} message={t('calls.noneHint')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.xs, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  controls: { flexDirection: 'row' },
});
