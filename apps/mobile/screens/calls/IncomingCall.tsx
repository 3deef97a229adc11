import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { space } from '@investor-network/design-tokens';
import { Avatar } from '@/components/Avatar';
import { layout } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { sound } from '@/services/calls/sound';
import { answerCall, declineCall, type Ring } from '@/services/calls/call-manager';
import { RoundButton } from './RoundButton';

/** The full-screen ring, where the system has none: in a browser, or on Android without the calling account. */
export function IncomingCall({ ring: { callId, callerName, groupName, isVideo } }: { ring: Ring }) {
  const { t } = useTranslation();
  const name = groupName ?? callerName;
  const kind = groupName
    ? t(isVideo ? 'calls.incomingGroupVideo' : 'calls.incomingGroupVoice', { callerName })
    : t(isVideo ? 'calls.incomingVideo' : 'calls.incomingVoice');
  const decline = () => void declineCall(callId);
  useEffect(() => sound.ringtone(), [callId]);

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={kind} onRequestClose={decline}>
      <Screen>
        {/* It takes the focus, or a member who was typing would decline with their next space. */}
        <View tabIndex={-1} style={[styles.caller, styles.unoutlined]}>
          <Avatar member={{ displayName: name, avatarUrl: null }} size="large" />
          <Text variant="title" heading={1} centered numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
          <Text tone="supporting" centered>
            {kind}
          </Text>
        </View>
        <View style={[layout.row, styles.choices]}>
          <RoundButton icon="call-end" fill="danger" label={t('calls.decline')} onPress={decline} />
          <RoundButton
            icon={isVideo ? 'videocam' : 'call'}
            fill="success"
            label={t('calls.answer')}
            onPress={() => answerCall(callId)}
          />
        </View>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  caller: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxl },
  unoutlined: { outlineStyle: 'solid', outlineWidth: 0 },
  choices: { paddingHorizontal: space.gutter, paddingBottom: 2 * space.xxxl },
});
