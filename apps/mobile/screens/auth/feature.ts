import { MAILED_LINK_PATHS } from '@investor-network/contract/auth';
import type { Feature } from '@/navigation/feature';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import { MagicLinkScreen } from './MagicLinkScreen';
import { RegisterScreen } from './RegisterScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

type MailedLink = { token?: string } | undefined;

declare module '@/navigation/routes' {
  interface StackRoutes {
    Welcome: undefined;
    SignIn: undefined;
    Register: undefined;
    MagicLink: MailedLink;
    ResetPassword: MailedLink;
    ConfirmEmail: MailedLink;
  }
}

export const auth: Feature = {
  screens: {
    Welcome: { component: WelcomeScreen, path: 'welcome', audience: 'guest' },
    SignIn: { component: SignInScreen, path: 'sign-in', audience: 'guest' },
    Register: { component: RegisterScreen, path: 'register', audience: 'guest' },
    MagicLink: { component: MagicLinkScreen, path: MAILED_LINK_PATHS['sign-in'], audience: 'anyone' },
    ResetPassword: {
      component: ResetPasswordScreen,
      path: MAILED_LINK_PATHS['password-reset'],
      audience: 'anyone',
    },
    ConfirmEmail: {
      component: ConfirmEmailScreen,
      path: MAILED_LINK_PATHS.confirmation,
      audience: 'signedIn',
    },
  },
};
