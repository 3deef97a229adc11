import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Notices: undefined;
    NoticeSettings: undefined;
  }
}

const lazy = lazyPartsOf('notices');

export const notices: Feature = {
  screens: {
    Notices: { component: lazy.screen('NoticesScreen'), path: 'notices' },
    NoticeSettings: { component: lazy.screen('NoticeSettingsScreen'), path: 'settings/notices' },
  },
  slots: { background: lazy.slot('NoticesListener'), settingsAccount: lazy.slot('NoticeSettingsRow') },
};
