import type { Feature } from '@/navigation/feature';
import { BlockedScreen } from './BlockedScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { MemberScreen } from './MemberScreen';
import { NoticesListener, NoticesScreen } from './NoticesScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { ProfileScreen } from './ProfileScreen';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Onboarding: undefined;
    Profile: undefined;
    EditProfile: undefined;
    ChangePassword: undefined;
    Blocked: undefined;
    Member: { id: string };
    Notices: undefined;
  }
}

export const account: Feature = {
  screens: {
    Onboarding: { component: OnboardingScreen, path: 'onboarding', audience: 'newcomer' },
    Profile: { component: ProfileScreen, path: 'settings' },
    EditProfile: { component: EditProfileScreen, path: 'settings/profile' },
    ChangePassword: { component: ChangePasswordScreen, path: 'settings/password' },
    Blocked: { component: BlockedScreen, path: 'settings/blocked' },
    Member: { component: MemberScreen, path: 'members/:id' },
    Notices: { component: NoticesScreen, path: 'notices' },
  },
  slots: { background: NoticesListener },
};
