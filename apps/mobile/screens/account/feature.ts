import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Onboarding: undefined;
    Profile: undefined;
    EditProfile: undefined;
    ChangePassword: undefined;
    Blocked: undefined;
    Member: { id: string };
  }
}

const lazy = lazyPartsOf('account');

export const account: Feature = {
  screens: {
    Onboarding: { component: lazy.screen('OnboardingScreen'), path: 'onboarding', audience: 'newcomer' },
    Profile: { component: lazy.screen('ProfileScreen'), path: 'settings' },
    EditProfile: { component: lazy.screen('EditProfileScreen'), path: 'settings/profile' },
    ChangePassword: { component: lazy.screen('ChangePasswordScreen'), path: 'settings/password' },
    Blocked: { component: lazy.screen('BlockedScreen'), path: 'settings/blocked' },
    Member: { component: lazy.screen('MemberScreen'), path: 'members/:id' },
  },
  slots: { background: lazy.slot('AccountBackground') },
};
