import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { Platform } from 'react-native';
import VoipPush from 'react-native-voip-push-notification';
import { ALERT_CHANNEL } from '@investor-network/contract/push';
import { createStore } from '../store';
import { readPush, type Push, type PushListener } from './push-interface';

const BACKGROUND_TASK = 'push';

const listeners = new Set<PushListener>();
const voipToken = createStore<string | undefined>(undefined);
let pushToken: string | undefined;

async function deliver(data: unknown) {
  const message = readPush(data);
  if (message) await Promise.all([...listeners].map((listener) => listener(message)));
}

/** The app delegate has already reported each VoIP push to CallKit. This lets the app follow the call. */
function listenToPushKit() {
  const receive = (payload: { body?: unknown }) => void deliver(payload.body);
  // First, because the first listener is handed what came before the app's code ran.
  VoipPush.addEventListener('didLoadWithEvents', (events) => {
    for (const event of events)
      if (event.name === 'RNVoipPushRemoteNotificationReceivedEvent') receive(event.data);
  });
  VoipPush.addEventListener('notification', receive);
  VoipPush.addEventListener('register', (token) => voipToken.set(token || undefined));
  VoipPush.registerVoipToken();
}

if (Platform.OS === 'ios') listenToPushKit();
else {
  // Android runs this for every push, whether the app is open, in the background or killed.
  defineTask<Notifications.NotificationTaskPayload>(BACKGROUND_TASK, async ({ data: payload }) => {
    if ('data' in payload && payload.data.dataString) await deliver(JSON.parse(payload.data.dataString));
  });
}

export const push: Push = {
  async register() {
    if (Platform.OS === 'android') {
      await Notifications.registerTaskAsync(BACKGROUND_TASK);
      await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
        name: t('calls.notifications.channel'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    pushToken = String((await Notifications.getDevicePushTokenAsync()).data);
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', pushToken, voipToken: voipToken.get() };
  },

  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  onRenewal(listener) {
    // Asking for the token also fires this event, so only a different one counts.
    const subscription = Notifications.addPushTokenListener(
      ({ data }) => pushToken && data !== pushToken && listener(),
    );
    const unsubscribe = voipToken.subscribe(listener);
    return () => {
      subscription.remove();
      unsubscribe();
    };
  },

  onOpen(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const message = readPush(response?.notification.request.content.data);
      if (message?.kind !== 'alert') return;
      Notifications.clearLastNotificationResponse();
      listener(message.path);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
