export { ConfirmEmailScreen } from './ConfirmEmailScreen';
export { MagicLinkScreen } from './MagicLinkScreen';
export { RegisterScreen } from './RegisterScreen';
export { ResetPasswordScreen } from './ResetPasswordScreen';
export { SignInScreen } from './SignInScreen';
export { WelcomeScreen } from './WelcomeScreen';
