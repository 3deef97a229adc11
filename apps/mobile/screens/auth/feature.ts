import { MAILED_LINK_PATHS } from '@investor-network/contract/auth';
import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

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

const lazy = lazyPartsOf('auth');

export const auth: Feature = {
  screens: {
    Welcome: { component: lazy.screen('WelcomeScreen'), path: 'welcome', audience: 'guest' },
    SignIn: { component: lazy.screen('SignInScreen'), path: 'sign-in', audience: 'guest' },
    Register: { component: lazy.screen('RegisterScreen'), path: 'register', audience: 'guest' },
    MagicLink: {
      component: lazy.screen('MagicLinkScreen'),
      path: MAILED_LINK_PATHS['sign-in'],
      audience: 'anyone',
    },
    ResetPassword: {
      component: lazy.screen('ResetPasswordScreen'),
      path: MAILED_LINK_PATHS['password-reset'],
      audience: 'anyone',
    },
    ConfirmEmail: {
      component: lazy.screen('ConfirmEmailScreen'),
      path: MAILED_LINK_PATHS.confirmation,
      audience: 'signedIn',
    },
  },
};
