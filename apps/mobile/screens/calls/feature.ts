import type { Feature } from '@/navigation/feature';
import { CallScreen } from './CallScreen';
import { CallsBackground } from './CallsBackground';
import { NotificationsRow } from './notification-settings';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Call: undefined;
  }
}

export const calls: Feature = {
  screens: { Call: { component: CallScreen, path: 'call' } },
  slots: { background: CallsBackground, settingsAccount: NotificationsRow },
};
