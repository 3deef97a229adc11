import { requireNativeModule } from 'expo';
import { t } from 'i18next';
import { AppRegistry, AppState } from 'react-native';
import type { callService as otherPlatforms } from './call-service';

/** `modules/call-service`. Starting it again changes what it holds. */
const service = requireNativeModule<{
  start(channelName: string, title: string, hasCamera: boolean): Promise<void>;
}>('CallService');

let call: { ended: Promise<void>; hasCamera: boolean } | undefined;

// The service stops when this task ends.
AppRegistry.registerHeadlessTask('call', () => async () => call?.ended);

function start() {
  // Android can refuse it to an app in the background.
  if (call) service.start(t('calls.account.channel'), t('calls.underWay'), call.hasCamera).catch(() => {});
}

export const callService: typeof otherPlatforms = {
  hold() {
    let end = () => {};
    call = { ended: new Promise((resolve) => (end = resolve)), hasCamera: false };
    start();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && start());
    return () => {
      returns.remove();
      call = undefined;
      end();
    };
  },

  setCamera(isOn) {
    if (call) call.hasCamera = isOn;
    start();
  },
};
