import { dismissNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';
import { t } from 'i18next';
import { AppState, Platform } from 'react-native';
import CallKeep, { CONSTANTS, type AudioRoute } from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { ALERT_CHANNEL } from '@investor-network/contract/push';
import type { SystemCall } from './system-call-interface';

const IS_ANDROID = Platform.OS === 'android';
// Android dials a handle as a number, so a member's name, which could be "112", never serves as one.
const HANDLE = PRODUCT_NAME;
const PLAIN_CALL = {
  ios: { supportsHolding: false, supportsDTMF: false, supportsGrouping: false, supportsUngrouping: false },
};
const { REMOTE_ENDED, MISSED, UNANSWERED, ANSWERED_ELSEWHERE } = CONSTANTS.END_CALL_REASONS;
const END_REASONS = {
  ended: REMOTE_ENDED,
  missed: IS_ANDROID ? MISSED : UNANSWERED,
  answeredElsewhere: ANSWERED_ELSEWHERE,
};

const known = new Map<string, 'ringing' | 'answered' | 'outgoing'>();

const setupOptions = () => ({
  ios: { appName: PRODUCT_NAME },
  android: {
    alertTitle: t('calls.account.title'),
    alertDescription: t('calls.account.steps', { product: PRODUCT_NAME }),
    cancelButton: t('common.cancel'),
    okButton: t('calls.openSettings'),
    additionalPermissions: [],
    foregroundService: {
      channelId: 'calls',
      channelName: t('calls.account.channel'),
      notificationTitle: t('calls.underWay'),
    },
  },
});

/** Android's phone app rings for us only once the member has turned on our calling account. */
export const callingAccount = {
  isEnabled: async () => !IS_ANDROID || (await CallKeep.hasPhoneAccount()),
  async ask() {
    // It rejects when the member cancels.
    if (IS_ANDROID) await CallKeep.setup(setupOptions()).catch(() => {});
  },
};

/** During a call of its own, Android's phone app chooses the route, and ignores the audio manager. */
async function routeAudio(callId: string, isSpeakerOn: boolean) {
  // The library's types say that it gives nothing.
  const routes = (await CallKeep.getAudioRoutes()) as unknown as AudioRoute[];
  const quiet = routes.some(({ type }) => type === 'Bluetooth') ? 'Bluetooth' : 'Phone';
  await CallKeep.setAudioRoute(callId, isSpeakerOn ? 'Speaker' : quiet);
}

export const systemCall: SystemCall = {
  listen(listener) {
    const answer = ({ callUUID }: { callUUID: string }) => {
      known.set(callUUID, 'answered');
      CallKeep.backToForeground();
      listener.onAnswer(callUUID);
    };
    const end = ({ callUUID }: { callUUID: string }) => listener.onEnd(callUUID);
    const activateAudio = () => {
      RTCAudioSession.audioSessionDidActivate();
      listener.onAudioReset();
    };

    // First, because the first listener is handed what happened before the app's code ran.
    CallKeep.addEventListener('didLoadWithEvents', (events) => {
      CallKeep.clearInitialEvents();
      for (const event of events) {
        if (event.name === 'RNCallKeepPerformAnswerCallAction') answer(event.data);
        if (event.name === 'RNCallKeepPerformEndCallAction') end(event.data);
        if (event.name === 'RNCallKeepDidActivateAudioSession') activateAudio();
      }
    });
    CallKeep.addEventListener('answerCall', answer);
    CallKeep.addEventListener('endCall', end);
    CallKeep.addEventListener('didPerformSetMutedCallAction', ({ muted }) => listener.onMute(muted));
    CallKeep.addEventListener('didActivateAudioSession', activateAudio);
    CallKeep.addEventListener('didDeactivateAudioSession', () => RTCAudioSession.audioSessionDidDeactivate());
    // Android's phone app covers ours when a call is placed.
    CallKeep.addEventListener('didReceiveStartCallAction', () => CallKeep.backToForeground());

    // iOS is set up in the app delegate. On Android, `setup` would ask for permissions at every start.
    if (!IS_ANDROID) return;
    CallKeep.registerPhoneAccount(setupOptions());
    CallKeep.registerAndroidEvents();
    CallKeep.setAvailable(true);
    CallKeep.setReachable();
  },

  async ring({ callId, name, isVideo }) {
    if (await callingAccount.isEnabled()) {
      known.set(callId, 'ringing');
      // On iOS a VoIP push may have reported it already. CallKit keeps the first report of an id.
      CallKeep.displayIncomingCall(callId, HANDLE, name, 'generic', isVideo, PLAIN_CALL);
      return true;
    }
    if (AppState.currentState !== 'active') {
      const content = { title: name, body: t(isVideo ? 'calls.incomingVideo' : 'calls.incomingVoice') };
      await scheduleNotificationAsync({ identifier: callId, content, trigger: { channelId: ALERT_CHANNEL } });
    }
    return false;
  },

  begin({ callId, name, isVideo }) {
    if (known.get(callId) === 'ringing') CallKeep.answerIncomingCall(callId);
    if (known.has(callId)) return;
    known.set(callId, 'outgoing');
    CallKeep.startCall(callId, HANDLE, name, 'generic', isVideo);
  },

  markConnected(callId) {
    if (IS_ANDROID) CallKeep.setCurrentCallActive(callId);
    else if (known.get(callId) === 'outgoing') CallKeep.reportConnectedOutgoingCallWithUUID(callId);
  },

  setMuted: (callId, isMuted) => CallKeep.setMutedCall(callId, isMuted),

  setSpeaker(callId, isOn) {
    // It fails only when the call has just ended.
    if (IS_ANDROID) routeAudio(callId, isOn).catch(() => {});
  },

  end(callId, reason) {
    known.delete(callId);
    CallKeep.reportEndCallWithUUID(callId, END_REASONS[reason]);
    if (IS_ANDROID) void dismissNotificationAsync(callId);
  },
};
